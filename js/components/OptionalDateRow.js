import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../hooks/useLocalization';
import {SPACING} from '../theme/tokens';
import {IconButton} from './IconButton';
import {PickerRow} from './PickerRow';

/** A date row whose `value` may be null. It then shows `emptyLabel`, and its picker opens at `defaultDate`. */
export function OptionalDateRow({title, value, defaultDate, emptyLabel, onChange, ...dateLimits}) {
  const {t, formatDate} = useLocalization();
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <PickerRow
          title={title}
          value={value ?? defaultDate}
          valueLabel={value ? formatDate(value, 'shortWithYear') : emptyLabel}
          onChange={onChange}
          {...dateLimits}
        />
      </View>
      {value && (
        <IconButton
          icon="close"
          color="mutedText"
          label={`${t('common.clear')}, ${title}`}
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  picker: {flex: 1},
  clear: {marginLeft: -SPACING.md, marginRight: SPACING.xs},
});
