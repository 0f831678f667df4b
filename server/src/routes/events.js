import {createBatchWriter} from '../batchWriter.js';
import {incrementEventCounts} from '../database.js';
import {AVAILABILITY_ERROR_RESPONSES, BODY_ERROR_RESPONSES} from '../schemas.js';

const schema = {
  operationId: 'sendEvent',
  summary: 'Count an anonymous usage event',
  body: {$ref: 'UsageEvent#'},
  response: {
    204: {description: 'The incremented count is committed.', type: 'null'},
    ...BODY_ERROR_RESPONSES,
    ...AVAILABILITY_ERROR_RESPONSES,
  },
};

export async function registerEventsRoute(app, {rateLimit}) {
  const writeEvent = createBatchWriter((events) => incrementEventCounts(app.pg, events));

  app.post('/events', {schema, config: {rateLimit}}, async (request, reply) => {
    await writeEvent(request.body);
    reply.code(204);
  });
}
