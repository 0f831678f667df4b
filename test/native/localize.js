/** react-native-localize. */
export function createLocalize() {
  const localize = {localeTags: ['en-GB'], uses24HourClock: true};

  function getLocales() {
    return localize.localeTags.map((languageTag) => {
      const [languageCode, countryCode] = languageTag.split('-');
      return {languageTag, languageCode, countryCode, isRTL: false};
    });
  }

  localize.nativeModule = {
    getLocales,
    getCountry: () => getLocales()[0].countryCode,
    uses24HourClock: () => localize.uses24HourClock,
  };
  return localize;
}
