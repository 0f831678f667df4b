import {Platform, useWindowDimensions} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {getLocales, uses24HourClock} from 'react-native-localize';

/** device-info's system name is 'iPadOS' on an iPad, which the API does not accept. */
function getOsName() {
  return Platform.select({ios: 'iOS', android: 'Android'});
}

function getLocaleTags() {
  return getLocales().map((locale) => locale.languageTag);
}

function useFontScale() {
  return useWindowDimensions().fontScale;
}

export const device = {getAppVersion: getVersion, getOsName, getLocaleTags, uses24HourClock, useFontScale};
