import {version} from '../../package.json';
import {createPhone} from '../../test/native/createPhone';

let phone;
let device;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  device = require('../device').device;
});

describe('getAppVersion', () => {
  it('should return the version of the installed app', () => {
    expect(device.getAppVersion()).toBe(version);
  });
});

describe('getOsName', () => {
  it('should return the name that the API accepts', () => {
    const expectedNames = {ios: 'iOS', android: 'Android'};

    expect(device.getOsName()).toBe(expectedNames[phone.platform]);
  });
});

describe('getLocaleTags', () => {
  it('should return the tags in order of preference', () => {
    phone.localize.localeTags = ['de-DE', 'en-GB'];

    expect(device.getLocaleTags()).toEqual(['de-DE', 'en-GB']);
  });
});

describe('uses24HourClock', () => {
  it.each([true, false])('should return the system setting %s', (uses24HourClock) => {
    phone.localize.uses24HourClock = uses24HourClock;

    expect(device.uses24HourClock()).toBe(uses24HourClock);
  });
});

describe('useFontScale', () => {
  it('should follow a change of the system text size', () => {
    const {Dimensions} = require('react-native');
    const {act, renderHook} = require('@testing-library/react-native/pure');
    const {result} = renderHook(device.useFontScale);

    act(() => Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1.35}}));

    expect(result.current).toBe(1.35);
  });
});
