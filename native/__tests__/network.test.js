import {createPhone} from '../../test/native/createPhone';

let phone;
let network;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
  network = require('../network').createNetwork();
});

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = network.subscribeToConnectivity(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {listener, unsubscribe};
}

describe('subscribeToConnectivity', () => {
  it.each([true, false])('should report the current state %s', async (isConnected) => {
    phone.netInfo.setConnected(isConnected);
    const {listener} = await subscribeListener();

    expect(listener).toHaveBeenLastCalledWith(isConnected);
  });

  it('should report a reconnection', async () => {
    phone.netInfo.setConnected(false);
    const {listener} = await subscribeListener();
    phone.netInfo.setConnected(true);

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('should report an unknown state as connected', async () => {
    phone.netInfo.setConnected(null);
    const {listener} = await subscribeListener();

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('should stop reporting after unsubscribe', async () => {
    const {listener, unsubscribe} = await subscribeListener();
    unsubscribe();
    phone.netInfo.setConnected(false);

    expect(listener).not.toHaveBeenCalledWith(false);
  });

  it('should send no reachability request', async () => {
    await subscribeListener();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(global.fetch).not.toHaveBeenCalled();
  });
});
