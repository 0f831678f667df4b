import {Platform} from 'react-native';

/** Returns an `it` that declares its test only in the Jest project of `platform`. */
function createPlatformTest(platform) {
  return (title, runTest) => {
    if (Platform.OS === platform) {
      it(title, runTest);
    }
  };
}

export const itOnAndroid = createPlatformTest('android');
export const itOnIos = createPlatformTest('ios');
