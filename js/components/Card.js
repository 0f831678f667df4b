import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {TitleRow} from './TitleRow';

export function Card({title, caption, style, children}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.surface, borderColor: colors.border}, style]}>
      {title ? <TitleRow title={title} caption={caption} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1},
});
