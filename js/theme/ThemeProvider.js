import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from './themes';

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Follows the system's color scheme and its reduced motion setting. */
export function ThemeProvider({children}) {
  const baseTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => ({...baseTheme, animation: {scale: isMotionReduced ? 0 : 1}}),
    [baseTheme, isMotionReduced],
  );

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
