// Writes json/licenses.json for the About screen. With --check, writes nothing and fails if that file is stale.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {format, resolveConfig} from 'prettier';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_PATH = 'json/licenses.json';

const FONTS = [
  {name: 'Figtree', license: 'OFL-1.1', textPath: 'assets/fonts/OFL.txt'},
  {name: 'Material Design Icons', license: 'Apache-2.0', textPath: 'dev/licenses/texts/materialDesignIcons.txt'},
];

// For packages published without a licence file. async-storage 2.2.0 included one, which is copied here.
const UNPUBLISHED_TEXT_PATHS = {
  '@react-native-async-storage/async-storage': 'dev/licenses/texts/asyncStorage.txt',
};

function readText(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8').replaceAll('\r\n', '\n');
}

function findPackageLicense(name) {
  const packageDirectory = `node_modules/${name}`;
  const {license} = JSON.parse(readText(`${packageDirectory}/package.json`));
  if (typeof license !== 'string') {
    throw new Error(`${packageDirectory}/package.json has no "license" string`);
  }
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, packageDirectory)).find((entry) => /^licen[cs]e/i.test(entry));
  const textPath = fileName ? `${packageDirectory}/${fileName}` : UNPUBLISHED_TEXT_PATHS[name];
  if (!textPath) {
    throw new Error(`${packageDirectory} has no licence file; add ${name} to UNPUBLISHED_TEXT_PATHS`);
  }
  return {name, license, textPath};
}

function listLicenses() {
  const {dependencies} = JSON.parse(readText('package.json'));
  const packages = Object.keys(dependencies).sort().map(findPackageLicense);
  return [...FONTS, ...packages].map(({name, license, textPath}) => ({name, license, text: readText(textPath).trim()}));
}

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});
const filepath = path.join(ROOT_DIRECTORY, OUTPUT_PATH);
const json = await format(JSON.stringify(listLicenses(), null, 2), {...(await resolveConfig(filepath)), filepath});

if (!options.check) {
  writeFileSync(filepath, json);
} else if (readText(OUTPUT_PATH) !== json) {
  console.error(`${OUTPUT_PATH} is stale. Run: npm run generate:licenses`);
  process.exitCode = 1;
}
