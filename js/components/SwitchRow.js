import {StyleSheet, View} from 'react-native';
import {useAnimatedNumber} from '../hooks/useAnimatedNumber';
import {ARTWORK_COLORS} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {ListRow} from './ListRow';

const MAX_THUMB_OFFSET = 18;

/** A row that is one switch, so that all of it can be pressed and a screen reader stops on it once. */
export function SwitchRow({isOn, onChange, ...rowProps}) {
  const {colors} = useAppTheme();
  const thumbOffset = useAnimatedNumber(isOn ? MAX_THUMB_OFFSET : 0);
  const thumbColor = isOn ? colors.onPrimary : ARTWORK_COLORS.white;

  const track = (
    <View style={[styles.track, {backgroundColor: isOn ? colors.primary : colors.control}]}>
      <View style={[styles.thumb, {backgroundColor: thumbColor, transform: [{translateX: thumbOffset}]}]} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={track} {...rowProps} />;
}

const styles = StyleSheet.create({
  track: {width: 46, height: 28, padding: 4, borderRadius: 14},
  thumb: {width: 20, height: 20, borderRadius: 10},
});
