import {buildPad, getDate} from '../../../test/store/diaries';
import {flushPromises, logEntries, setUpApp} from '../../../test/store/storeHarness';

function listTimes(dayNumbers, time) {
  return dayNumbers.map((dayNumber) => `${getDate(dayNumber)} ${time}`);
}

async function setUpOpenPeriod(settings) {
  const app = await setUpApp(1);
  await app.actions.updateReminderSettings({isReminderEnabled: true, reminderTime: '20:00', ...settings});
  await logEntries(app, [buildPad(1, {time: '12:00'})]);
  await flushPromises();
  return app;
}

describe('syncReminders', () => {
  it('should remind only while the period would stay open, and on the expected start', async () => {
    const {services} = await setUpOpenPeriod({isExpectedStartReminderEnabled: true});

    expect(services.notifications.listReminderTimes()).toEqual(listTimes([1, 2, 3, 4, 29], '20:00'));
  });

  it('should cancel the daily reminders when the period ends', async () => {
    const {actions, services} = await setUpOpenPeriod();
    await actions.endPeriod(getDate(1), getDate(1));
    await flushPromises();

    expect(services.notifications.listReminders()).toEqual([]);
  });

  it('should reveal nothing about periods', async () => {
    const {services} = await setUpOpenPeriod();
    const [{title, body, channelName}] = services.notifications.listReminders();

    expect(`${title} ${body} ${channelName}`).not.toMatch(/period|bleed|blood|cycle|menstru|tampon|pad/i);
  });

  it('should not fail a save if scheduling fails', async () => {
    const app = await setUpOpenPeriod();
    jest.spyOn(app.services.notifications, 'scheduleReminder').mockRejectedValue(new Error('Scheduling failed'));
    await logEntries(app, [buildPad(1)]);
    await flushPromises();

    expect(app.getState()).toMatchObject({periods: [{totalMl: 12}], notice: {isError: true}});
  });
});

describe('updateReminderSettings', () => {
  it('should leave reminders at the new time only', async () => {
    const {actions, services} = await setUpOpenPeriod();
    await actions.updateReminderSettings({reminderTime: '07:30'});

    expect(services.notifications.listReminderTimes()).toEqual(listTimes([2, 3, 4], '07:30'));
  });

  it('should publish a denied permission', async () => {
    const app = await setUpApp(1);
    app.services.notifications.setPermissionStatus('denied');
    await app.actions.updateReminderSettings({isReminderEnabled: true});

    expect(app.getState().permissionStatus).toBe('denied');
  });
});
