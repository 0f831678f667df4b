import {completeSetup, exportBackup} from '../../test/app/flows';
import {performAction, pressControls} from '../../test/app/interactions';
import {DAY_MS, launchApp, restartApp, suspendApp} from '../../test/app/launchApp';

describe('network requests', () => {
  async function runJourney(services) {
    await pressControls('Log change', 'Half', 'Save', 'Remind me', 'Fully soaked', 'How the day went', 'Mild', 'Save');
    await pressControls('End period', 'End period', 'Calendar', 'Go back');
    await pressControls('Trends', 'New report', 'Create report', 'Share by e-mail');
    await restartApp(services);
    await exportBackup(services);
    await suspendApp(DAY_MS);
    await performAction(() => services.network.setConnected(true));
  }

  it('should send nothing under default settings', async () => {
    const services = await launchApp();
    await completeSetup();

    await runJourney(services);

    expect(services.server.requests).toEqual([]);
  });

  it('should send only the event name, app version and OS name with statistics on', async () => {
    const services = await launchApp();
    await completeSetup();
    await pressControls('Settings', 'Share usage statistics', 'Go back');

    await runJourney(services);

    const clientInfo = {appVersion: '1.0.0', os: services.device.getOsName()};
    expect(services.server.requests).toEqual([
      {path: '/events', body: {name: 'report_created', ...clientInfo}},
      {path: '/events', body: {name: 'app_opened', ...clientInfo}},
    ]);
  });
});
