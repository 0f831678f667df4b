import {parseArgs} from 'node:util';
import pg from 'pg';
import {loadConfig} from '../src/config.js';
import {formatReport} from '../src/report/formatReport.js';
import {readReport} from '../src/report/readReport.js';

const MAX_DAY_COUNT = 36_500;
const CONNECTION_TIMEOUT_MS = 10_000;

const {values: options} = parseArgs({options: {days: {type: 'string', default: '30'}}});
const dayCount = Number(options.days);
if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_DAY_COUNT) {
  console.error(`--days must be an integer from 1 to ${MAX_DAY_COUNT}; received "${options.days}"`);
  process.exit(1);
}

const {databaseUrl} = loadConfig(process.env);
const database = new pg.Pool({connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
try {
  console.log(formatReport(await readReport(database, dayCount)));
} finally {
  await database.end();
}
