import {checkDatabase} from '../database.js';
import {AVAILABILITY_ERROR_RESPONSES} from '../schemas.js';

const schema = {
  operationId: 'getHealth',
  summary: 'Check the server and its database',
  response: {
    200: {description: 'The database is reachable and has its tables.', $ref: 'Health#'},
    ...AVAILABILITY_ERROR_RESPONSES,
  },
};

export async function registerHealthRoute(app, {rateLimit}) {
  app.get('/health', {schema, config: {rateLimit}}, async () => {
    await checkDatabase(app.pg);
    return {status: 'ok'};
  });
}
