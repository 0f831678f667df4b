import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon} from './Icon';

const TONES = {
  primary: {background: 'selected', foreground: 'primary'},
  warning: {background: 'warning', foreground: 'onWarning'},
  danger: {background: 'dangerContainer', foreground: 'danger'},
};

export function IconBadge({name, tone = 'primary', isLarge = false}) {
  const {colors} = useAppTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.badge, isLarge && styles.largeBadge, {backgroundColor: colors[background]}]}>
      <Icon name={name} color={foreground} size={isLarge ? 40 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {width: 38, height: 38, borderRadius: RADIUS.badge, alignItems: 'center', justifyContent: 'center'},
  largeBadge: {width: 88, height: 88, borderRadius: 44},
});
