import {getDate} from '../../../test/store/diaries';
import {restartApp, setToday, setUpApp} from '../../../test/store/storeHarness';

const PIN = '123456';
const WRONG_PIN = '000000';

async function setUpWithPin() {
  const app = await setUpApp(1);
  await app.actions.setPin(PIN);
  return app;
}

async function enterWrongPin(app, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(app.actions.unlockApp(WRONG_PIN)).rejects.toMatchObject({code: 'pin_wrong'});
  }
}

describe('setPin', () => {
  it('should lock the app at the next start', async () => {
    const app = await restartApp(await setUpWithPin());

    expect(app.getState().isLocked).toBe(true);
  });

  it.each([
    [59_999, false],
    [60_000, true],
  ])('should lock after a minute in the background: %i ms gives %s', async (durationMs, isLocked) => {
    const app = await setUpWithPin();
    app.actions.enterBackground();
    jest.setSystemTime(Date.now() + durationMs);
    app.actions.enterForeground();

    expect(app.getState().isLocked).toBe(isLocked);
  });
});

describe('unlockApp', () => {
  it('should keep the delay across a restart', async () => {
    const app = await setUpWithPin();
    await enterWrongPin(app, 5);
    const {actions} = await restartApp(app);

    await expect(actions.unlockApp(PIN)).rejects.toMatchObject({code: 'pin_delayed'});
  });

  it('should accept the PIN once the delay has elapsed', async () => {
    const app = await restartApp(await setUpWithPin());
    await enterWrongPin(app, 5);
    setToday(getDate(2));
    await app.actions.unlockApp(PIN);

    expect(app.getState()).toMatchObject({isLocked: false, pinFailures: {count: 0}});
  });

  it('should count each of several concurrent wrong attempts', async () => {
    const app = await setUpWithPin();
    await Promise.allSettled(Array.from({length: 3}, () => app.actions.unlockApp(WRONG_PIN)));

    expect((await restartApp(app)).getState().pinFailures.count).toBe(3);
  });
});

describe('removePin', () => {
  it('should leave the app unlocked at the next start', async () => {
    const app = await setUpWithPin();
    await app.actions.removePin(PIN);

    expect((await restartApp(app)).getState().isLocked).toBe(false);
  });

  it('should keep the PIN if the current one is wrong', async () => {
    const app = await setUpWithPin();

    await expect(app.actions.removePin(WRONG_PIN)).rejects.toMatchObject({code: 'pin_wrong'});
    expect((await restartApp(app)).getState().isPinSet).toBe(true);
  });
});
