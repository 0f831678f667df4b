import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {OUTPUT_DIRECTORY, readJson, resolvePath} from './projectFiles.mjs';
import {runReactNative} from './reactNativeCli.mjs';

const ENTRY_FILE = 'index.js';
// A reserved domain (RFC 2606). The bundle is compiled and never executed.
const API_URL = 'https://api.milli.example';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'server', 'node_modules/react-native-web'];
const BUILD_DIRECTORY_PATTERN = /\/(src|lib\/module|lib\/commonjs)\/(.+)\.[jt]sx?$/;
const HERMESC_PATHS = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

function buildBundle(platform, bundlePath, sourceMapPath) {
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    `--entry-file=${ENTRY_FILE}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    // Gradle and Xcode also give Hermes unminified input.
    '--minify=false',
    // Metro's cache survives a change to babel.config.js.
    '--reset-cache',
  ];
  runReactNative(['bundle', ...options], {API_URL});
}

function isDevelopmentSource(sourcePath) {
  return DEVELOPMENT_DIRECTORIES.some((directory) => sourcePath.startsWith(resolvePath(directory) + path.sep));
}

/** Two builds of one library have separate React contexts, so a hook of one ignores the other's provider. */
function checkDuplicateModules(sources) {
  const sourceByModuleName = new Map();
  for (const sourcePath of sources) {
    const moduleName = path.relative(resolvePath(), sourcePath).replace(BUILD_DIRECTORY_PATTERN, '/$2');
    const duplicatePath = sourceByModuleName.get(moduleName);
    assert.ok(!duplicatePath, `The bundle contains both ${duplicatePath} and ${sourcePath}`);
    sourceByModuleName.set(moduleName, sourcePath);
  }
}

function checkSources(sourceMapPath) {
  const {sources} = readJson(sourceMapPath);
  // isDevelopmentSource matches absolute paths only.
  assert.ok(sources.includes(resolvePath(ENTRY_FILE)), `${sourceMapPath} lacks the absolute path of ${ENTRY_FILE}`);

  const developmentSources = sources.filter(isDevelopmentSource);
  assert.ok(developmentSources.length === 0, `The bundle contains development code:\n${developmentSources.join('\n')}`);
  checkDuplicateModules(sources);
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

export function checkReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  buildBundle(platform, bundlePath, sourceMapPath);
  checkSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  return `${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`;
}
