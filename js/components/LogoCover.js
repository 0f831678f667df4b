import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../theme/useAppTheme';
import {Drop} from './Drop';

/** Fills the window like the launch screen. */
export function LogoCover() {
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Milli"
      style={[StyleSheet.absoluteFill, styles.cover, {backgroundColor: colors.background}]}
    >
      <Drop height={128} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {alignItems: 'center', justifyContent: 'center'},
});
