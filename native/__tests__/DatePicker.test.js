import {DARK_COLORS} from '../../js/theme/tokens';
import {createPhone} from '../../test/native/createPhone';
import {itOnAndroid, itOnIos} from '../../test/native/platformTests';

const DATE_PROPS = {mode: 'date', value: '2027-01-09', minimumDate: '2026-11-10', maximumDate: '2027-01-09'};
const TIME_PROPS = {mode: 'time', value: '02:30'};
const LABELS = {'common.done': 'Fertig', 'common.cancel': 'Abbrechen'};

let phone;
let testingLibrary;
let DatePicker;
let handlers;
let localization;

beforeEach(() => {
  // 02:00–02:59 does not exist on this day.
  jest.useFakeTimers({now: new Date('2027-03-28T12:00:00+02:00')});
  localization = {t: (key) => LABELS[key], language: 'de', uses24HourClock: true, firstWeekday: 1};
  handlers = {onConfirm: jest.fn(), onDismiss: jest.fn()};
  phone = createPhone();
  phone.startProcess();
  testingLibrary = require('@testing-library/react-native/pure');
  DatePicker = require('../datePicker/DatePicker').DatePicker;
});

function createProviders() {
  const {PaperProvider} = require('react-native-paper');
  const {createStore} = require('zustand');
  const {DialogHost} = require('../../js/components/DialogHost');
  const {AppContext} = require('../../js/hooks/useApp');
  const {DARK_THEME} = require('../../js/theme/themes');
  const {device} = require('../device');
  const app = {store: createStore(() => ({localization})), services: {device}};

  return ({children}) => (
    <AppContext value={app}>
      <PaperProvider theme={DARK_THEME}>
        <DialogHost>{children}</DialogHost>
      </PaperProvider>
    </AppContext>
  );
}

function renderPicker(props) {
  return testingLibrary.render(<DatePicker {...handlers} {...props} />, {wrapper: createProviders()});
}

function getIosPicker() {
  return testingLibrary.screen.getByTestId('ios-date-picker');
}

function pressButton(name) {
  testingLibrary.fireEvent.press(testingLibrary.screen.getByRole('button', {name}));
}

function getAndroidDialog(mode) {
  return mode === 'date' ? phone.dateDialog : phone.timeDialog;
}

/** Returns the value and bounds that the system's picker shows, as epoch milliseconds. */
function getDisplayedDates(mode) {
  return phone.platform === 'android'
    ? getAndroidDialog(mode).options
    : {...getIosPicker().props, value: getIosPicker().props.date};
}

async function confirmDate(mode, date) {
  if (phone.platform === 'android') {
    getAndroidDialog(mode).confirmDate(date);
  } else {
    testingLibrary.fireEvent(getIosPicker(), 'change', {nativeEvent: {timestamp: date.getTime()}});
    pressButton('Fertig');
  }
  await jest.runAllTimersAsync();
}

async function cancelDatePicker() {
  if (phone.platform === 'android') {
    phone.dateDialog.cancelDialog();
  } else {
    pressButton('Abbrechen');
  }
  await jest.runAllTimersAsync();
}

describe('DatePicker', () => {
  it('should confirm the local date', async () => {
    renderPicker(DATE_PROPS);
    await confirmDate('date', new Date('2027-01-05T00:10:00+01:00'));

    expect(handlers.onConfirm.mock.calls).toEqual([['2027-01-05']]);
  });

  it('should confirm the local time', async () => {
    renderPicker(TIME_PROPS);
    await confirmDate('time', new Date('2001-01-15T18:05:00+01:00'));

    expect(handlers.onConfirm.mock.calls).toEqual([['18:05']]);
  });

  it('should dismiss without a value when the user cancels', async () => {
    renderPicker(DATE_PROPS);
    await cancelDatePicker();

    expect(handlers.onDismiss).toHaveBeenCalledTimes(1);
    expect(handlers.onConfirm).not.toHaveBeenCalled();
  });

  it('should include the whole first and last day in the bounds', () => {
    renderPicker(DATE_PROPS);

    expect(getDisplayedDates('date')).toMatchObject({
      minimumDate: Date.parse('2026-11-10T00:00:00+01:00'),
      maximumDate: Date.parse('2027-01-09T23:59:59.999+01:00'),
    });
  });

  it('should show a time that today skips for daylight saving', () => {
    renderPicker(TIME_PROPS);

    expect(new Date(getDisplayedDates('time').value).toTimeString()).toMatch(/^02:30/);
  });

  itOnAndroid("should follow the app's localization in the time dialog", () => {
    renderPicker(TIME_PROPS);

    expect(phone.timeDialog.options).toMatchObject({is24Hour: true, dialogButtons: {positive: {label: 'Fertig'}}});
  });

  itOnAndroid("should follow the app's first weekday", () => {
    renderPicker(DATE_PROPS);

    expect(phone.dateDialog.options).toMatchObject({firstDayOfWeek: 1});
  });

  itOnAndroid('should call the handler of the latest render', async () => {
    const onConfirm = jest.fn();
    renderPicker(DATE_PROPS).rerender(<DatePicker {...handlers} {...DATE_PROPS} onConfirm={onConfirm} />);
    await confirmDate('date', new Date('2027-01-05T12:00:00+01:00'));

    expect(onConfirm).toHaveBeenCalledWith('2027-01-05');
  });

  itOnAndroid('should dismiss when the dialog cannot open', async () => {
    phone.dateDialog.activityState = 'destroyed';
    renderPicker(DATE_PROPS);
    await jest.runAllTimersAsync();

    expect(handlers.onDismiss).toHaveBeenCalledTimes(1);
  });

  itOnAndroid('should close the dialog on unmount without calling a handler', async () => {
    renderPicker(DATE_PROPS).unmount();
    await jest.runAllTimersAsync();

    expect(phone.dateDialog.options).toBeNull();
    expect(handlers.onDismiss).not.toHaveBeenCalled();
  });

  itOnAndroid('should close the dialog on resume after an unmount in the background', async () => {
    const {unmount} = renderPicker(DATE_PROPS);
    phone.dateDialog.activityState = 'stopped';
    unmount();
    await jest.runAllTimersAsync();

    phone.dateDialog.activityState = 'resumed';
    const [, handleAppStateChange] = require('react-native').AppState.addEventListener.mock.lastCall;
    handleAppStateChange('active');

    expect(phone.dateDialog.options).toBeNull();
  });

  itOnIos('should confirm the displayed bound for a value outside the bounds', () => {
    renderPicker({...DATE_PROPS, value: '2026-01-01'});
    pressButton('Fertig');

    expect(handlers.onConfirm).toHaveBeenCalledWith('2026-11-10');
  });

  itOnIos("should combine the app's language with the phone's region", () => {
    phone.localize.localeTags = ['en-CH'];
    renderPicker(DATE_PROPS);

    expect(getIosPicker().props.locale).toBe('de_CH');
  });

  itOnIos('should show a 24-hour clock in English', () => {
    localization.language = 'en';
    renderPicker(TIME_PROPS);

    expect(getIosPicker().props.locale).toBe('en_GB');
  });

  itOnIos('should show a 12-hour clock in German', () => {
    localization.uses24HourClock = false;
    renderPicker(TIME_PROPS);

    expect(getIosPicker().props.locale).toBe('en_US');
  });

  itOnIos('should show wheels in a window that is too narrow for the calendar', () => {
    require('react-native').Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale: 1}});
    renderPicker(DATE_PROPS);

    expect(getIosPicker().props.displayIOS).toBe('spinner');
  });

  itOnIos("should follow the app's theme", () => {
    renderPicker(DATE_PROPS);

    expect(getIosPicker().props).toMatchObject({themeVariant: 'dark', accentColor: DARK_COLORS.primary});
  });
});
