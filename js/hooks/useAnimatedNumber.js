import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useAppTheme} from '../theme/useAppTheme';

const DURATION_MS = 350;

/** Returns a number that starts at `target` and eases to each new one. With reduced motion it jumps. */
export function useAnimatedNumber(target) {
  const {animation} = useAppTheme();
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [value, setValue] = useState(target);
  const isAtTarget = value === target;

  useEffect(() => {
    if (isAtTarget) {
      return undefined;
    }
    const listenerId = animatedValue.addListener((update) => setValue(update.value));
    const timing = Animated.timing(animatedValue, {
      toValue: target,
      duration: DURATION_MS * animation.scale,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    timing.start();
    return () => {
      timing.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, animation.scale, isAtTarget, target]);

  return value;
}
