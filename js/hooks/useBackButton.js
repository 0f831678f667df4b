import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useLatestRef} from './useLatestRef';

/** Handles Android's back button while `isEnabled`. The handler that was enabled last takes precedence. */
export function useBackButton(onBack, isEnabled = true) {
  const onBackRef = useLatestRef(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBackRef]);
}
