// Writes openapi.json from the route schemas. With --check, writes nothing and fails if the file is stale.
import {readFile, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {buildApp} from '../src/app.js';
import {loadConfig} from '../src/config.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

async function generateDocument() {
  // The pool connects on the first query, and this script runs none.
  const app = await buildApp(loadConfig({DATABASE_URL: 'postgres://'}));
  await app.ready();
  const document = app.swagger();
  await app.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});
const document = await generateDocument();

if (!options.check) {
  await writeFile(OUTPUT_FILE, document);
} else if (document !== (await readFile(OUTPUT_FILE, 'utf8'))) {
  console.error('server/openapi.json is stale. Run `npm run generate:api` in the repository root.');
  process.exitCode = 1;
}
