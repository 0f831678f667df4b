import assert from 'node:assert/strict';
import path from 'node:path';
import {listFiles, OUTPUT_DIRECTORY, PROJECT_DIRECTORY} from './projectFiles.mjs';
import {runNodeScript} from './reactNativeCli.mjs';

// `react-native codegen` lacks --forceOutputPath, and would write React Native's own artifacts into node_modules.
const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

export function checkCodegen(platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runNodeScript(CODEGEN_SCRIPT_PATH, [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputPath}`,
    '--forceOutputPath',
  ]);

  const fileCount = listFiles(outputPath).length;
  assert.ok(fileCount > 0, `Codegen wrote no file to ${outputPath}`);
  return `${fileCount} files`;
}
