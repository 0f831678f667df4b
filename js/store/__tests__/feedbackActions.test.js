import {flushPromises, restartApp, setUpApp, suspendCall} from '../../../test/store/storeHarness';

function listStatuses(app) {
  return app.getState().feedbackDrafts.map((draft) => draft.status);
}

async function submitWithStatus(status) {
  const app = await setUpApp(1);
  app.services.server.setResponse({status});
  await app.actions.submitFeedback('Hello');
  await flushPromises();
  app.services.server.setResponse({status: 204});
  return app;
}

describe('submitFeedback', () => {
  it.each([
    [204, 'sent'],
    [400, 'failed'],
    [503, 'queued'],
  ])('should mark a draft answered with %i as %s', async (status, expectedStatus) => {
    expect(listStatuses(await submitWithStatus(status))).toEqual([expectedStatus]);
  });

  it('should send only the text, the app version and the OS name', async () => {
    const {services} = await submitWithStatus(204);

    expect(services.server.requests).toEqual([
      {path: '/feedback', body: {text: 'Hello', appVersion: '1.0.0', os: services.device.getOsName()}},
    ]);
  });

  it('should keep a draft queued after a timeout', async () => {
    const app = await setUpApp(1);
    jest.useFakeTimers();
    app.services.server.setResponse({delayMs: 60_000});
    await app.actions.submitFeedback('Hello');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(app.services.server.requests).toHaveLength(1);
    expect(listStatuses(app)).toEqual(['queued']);
  });

  it.each([
    ['feedback_blank', ' \n'],
    ['text_too_long', 'a'.repeat(1001)],
  ])('should reject invalid text with %s', async (code, text) => {
    const app = await setUpApp(1);

    await expect(app.actions.submitFeedback(text)).rejects.toMatchObject({code});
  });

  it('should count an emoji as one character', async () => {
    const app = await setUpApp(1);
    await app.actions.submitFeedback('🙂'.repeat(1000));

    expect(app.getState().feedbackDrafts).toHaveLength(1);
  });
});

describe('sendQueuedFeedback', () => {
  it('should send one draft at a time, each once and oldest first', async () => {
    const {actions, services} = await setUpApp(1);
    const {resumeCall} = suspendCall(services.api, 'sendFeedback');
    await actions.submitFeedback('First');
    await actions.submitFeedback('Second');
    const sending = actions.sendQueuedFeedback();
    await flushPromises();
    resumeCall();
    await sending;

    expect(services.server.requests.map((request) => request.body.text)).toEqual(['First', 'Second']);
  });

  it('should send a queued draft at the next start', async () => {
    expect(listStatuses(await restartApp(await submitWithStatus(503)))).toEqual(['sent']);
  });

  it('should not send a failed draft at the next start', async () => {
    expect(listStatuses(await restartApp(await submitWithStatus(400)))).toEqual(['failed']);
  });
});

describe('retryFeedback', () => {
  it('should send a failed draft again', async () => {
    const app = await submitWithStatus(400);
    await app.actions.retryFeedback(app.getState().feedbackDrafts[0].id);
    await flushPromises();

    expect(listStatuses(app)).toEqual(['sent']);
  });
});
