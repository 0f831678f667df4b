import {buildPad, buildRange} from '../../../test/store/diaries';
import {flushPromises, logEntries, restartApp, setUpApp} from '../../../test/store/storeHarness';

async function restartAndCreateReport(previousApp) {
  const app = await restartApp(previousApp);
  await logEntries(app, [buildPad(1)]);
  await app.actions.createReport({range: buildRange(1, 1)});
  await flushPromises();
  return app;
}

describe('trackEvent', () => {
  it('should send nothing by default', async () => {
    const {services} = await restartAndCreateReport(await setUpApp(1));

    expect(services.server.requests).toEqual([]);
  });

  it('should send only the event name, the app version and the OS name once turned on', async () => {
    const app = await setUpApp(1);
    await app.actions.updateProfile({analyticsOptIn: true});
    await restartAndCreateReport(app);
    const clientInfo = {appVersion: '1.0.0', os: app.services.device.getOsName()};

    expect(app.services.server.requests).toEqual([
      {path: '/events', body: {name: 'app_opened', ...clientInfo}},
      {path: '/events', body: {name: 'report_created', ...clientInfo}},
    ]);
  });

  it('should show no error if the server fails', async () => {
    const app = await setUpApp(1);
    await app.actions.updateProfile({analyticsOptIn: true});
    app.services.server.setResponse({status: 500});

    expect((await restartAndCreateReport(app)).getState().notice).toBeNull();
  });
});
