import {render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {seedDiary} from '../../dev/samples/seedDiary';
import {App} from '../../js/App';
import {createFakeServices} from '../fakes/createFakeServices';
import {advanceTime, performAction} from './interactions';

export const TODAY = '2027-01-09';
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const READ_LATENCY_MS = 1000;
const NOW = '2027-01-09T12:00:00+01:00';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse(NOW)});
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

export async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime();
}

/** Starts the app at noon on TODAY: a fresh install, or one that is set up and holds `diary`. Resolves to its services. */
export async function launchApp({diary, ...deviceOptions} = {}) {
  const services = createFakeServices(deviceOptions);
  if (diary) {
    await seedDiary(services, diary);
  }
  await renderApp(services);
  return services;
}

/** Simulates a new process. App keeps one store for each services object, so it receives a copy. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp({...services});
}

export function changeAppState(appState) {
  return performAction(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** Sends the app to the background, and brings it back `durationMs` later. */
export async function suspendApp(durationMs) {
  const returnTimeMs = Date.now() + durationMs;
  await changeAppState('background');
  jest.setSystemTime(returnTimeMs);
  await changeAppState('active');
}

/**
 * Delays each file read, so that the app renders the states between reads, as on a phone.
 * Without latency, `act` merges them into one render.
 */
export function addReadLatency({files}) {
  const {readFile} = files;
  files.readFile = async (fileName) => {
    await new Promise((resolve) => setTimeout(resolve, READ_LATENCY_MS));
    return readFile(fileName);
  };
}

/** Advances time until `text` is on the screen. Use it after `addReadLatency`. */
export function waitForText(text) {
  return screen.findByText(text, {}, {interval: READ_LATENCY_MS, timeout: MINUTE_MS});
}
