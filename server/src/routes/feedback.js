import {insertFeedback} from '../database.js';
import {AVAILABILITY_ERROR_RESPONSES, BODY_ERROR_RESPONSES} from '../schemas.js';

const schema = {
  operationId: 'sendFeedback',
  summary: 'Store anonymous feedback',
  body: {$ref: 'Feedback#'},
  response: {
    204: {description: 'The feedback is committed.', type: 'null'},
    ...BODY_ERROR_RESPONSES,
    ...AVAILABILITY_ERROR_RESPONSES,
  },
};

export async function registerFeedbackRoute(app, {rateLimit}) {
  app.post('/feedback', {schema, config: {rateLimit}}, async (request, reply) => {
    await insertFeedback(app.pg, request.body);
    reply.code(204);
  });
}
