import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {PROJECT_DIRECTORY} from './projectFiles.mjs';

export const PLATFORMS = ['android', 'ios'];

/** Runs `scriptPath` in PROJECT_DIRECTORY and returns its stdout. `environment` extends process.env. */
export function runNodeScript(scriptPath, scriptArguments, environment = {}) {
  const {status, stdout, stderr} = spawnSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...environment},
    encoding: 'utf8',
  });
  assert.ok(status === 0, `${scriptPath} exited with status ${status}\n${stdout}${stderr}`);
  return stdout;
}

export function runReactNative(cliArguments, environment) {
  return runNodeScript('node_modules/react-native/cli.js', cliArguments, environment);
}
