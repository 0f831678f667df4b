import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createNamePattern} from '../createNamePattern';

// Longer than a screen transition and than the interval within which the app treats two taps as one.
const SETTLE_MS = 700;
const DOUBLE_TAP_INTERVAL_MS = 150;
export const CONTROL_ROLE = /^(button|radio|checkbox|switch|link)$/;

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `emitEvent`, then lets the app finish the renders, writes and transitions that it starts. */
export async function performAction(emitEvent) {
  await act(async () => emitEvent());
  await advanceTime();
  await advanceTime();
}

export function getControl(label) {
  return screen.getByRole(CONTROL_ROLE, {name: createNamePattern(label)});
}

export function queryControls(label) {
  return screen.queryAllByRole(CONTROL_ROLE, {name: createNamePattern(label)});
}

export function pressElement(element) {
  return performAction(() => fireEvent.press(element));
}

export async function pressControls(...labels) {
  for (const label of labels) {
    await pressElement(getControl(label));
  }
}

export function typeText(label, text) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pickValue(label, value) {
  await pressControls(label);
  await typeText('Picker value', value);
}

/** Presses `label`, and then `secondLabel` if the first press has not removed that control. */
export async function doubleTapControl(label, secondLabel = label) {
  await act(async () => fireEvent.press(getControl(label)));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await performAction(() => queryControls(secondLabel).forEach((control) => fireEvent.press(control)));
}

/** Presses Android's hardware back button. */
export function pressBackButton() {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function enterPin(pin) {
  const keys = screen.getAllByLabelText(/^\d$/);
  for (const digit of pin) {
    await act(async () => fireEvent.press(keys.find((key) => key.props.accessibilityLabel === digit)));
  }
  await advanceTime();
  await advanceTime();
}
