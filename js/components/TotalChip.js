import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../hooks/useLocalization';
import {RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon} from './Icon';
import {Text} from './Text';

export function describeTotal({totalHundredths, isLowerBound, isFlagged}, {t, describeVolume}) {
  const volume = describeVolume(totalHundredths, isLowerBound);
  return isFlagged ? `${volume} (${t('volume.flagged')})` : volume;
}

/** The total of a period. A flagged one is amber and has a triangle. */
export function TotalChip({period: {totalHundredths, isLowerBound, isFlagged}}) {
  const {formatVolume} = useLocalization();
  const {colors} = useAppTheme();
  return (
    <View style={[styles.chip, {backgroundColor: isFlagged ? colors.warning : colors.background}]}>
      {isFlagged && <Icon name="triangle" color="onWarning" size={10} />}
      <Text variant="smallLabel" color={isFlagged ? 'onWarning' : 'text'}>
        {formatVolume(totalHundredths, isLowerBound)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
