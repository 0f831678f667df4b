// Every profile field takes the `profile` being edited and calls `onChange` with the fields that change.

import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {CYCLE_LENGTH_RANGE, PERIOD_LENGTH_RANGE} from '../../domain/vocabulary';
import {useLocalization} from '../../hooks/useLocalization';
import {useAppTheme} from '../../theme/useAppTheme';
import {UnknownTile} from './UnknownTile';

export const DEFAULT_LENGTHS = {cycleLengthDays: 28, periodLengthDays: 5};

function DayCountField({field, range, profile, onChange}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const dayCount = profile[field];
  const isUnknown = dayCount === null;
  const stepProps = {color: 'primary', style: [styles.stepButton, {backgroundColor: colors.selected}]};

  function changeDayCount(difference) {
    const count = isUnknown ? DEFAULT_LENGTHS[field] : dayCount + difference;
    onChange({[field]: count});
    AccessibilityInfo.announceForAccessibility(t('common.dayCount', {count}));
  }

  return (
    <>
      <Card style={styles.card}>
        <IconButton
          icon="minus"
          label={t('setup.decrease')}
          isDisabled={dayCount === range.min}
          onPress={() => changeDayCount(-1)}
          {...stepProps}
        />
        <View accessible style={styles.value}>
          <Text variant="numeral" color={isUnknown ? 'mutedText' : 'text'}>
            {dayCount ?? '?'}
          </Text>
          <Text color="mutedText">{t('common.dayUnit', {count: dayCount ?? 0})}</Text>
        </View>
        <IconButton
          icon="plus"
          label={t('setup.increase')}
          isDisabled={dayCount === range.max}
          onPress={() => changeDayCount(1)}
          {...stepProps}
        />
      </Card>
      <UnknownTile
        isSelected={isUnknown}
        onPress={() => onChange({[field]: isUnknown ? DEFAULT_LENGTHS[field] : null})}
      />
    </>
  );
}

export function CycleLengthField(props) {
  return <DayCountField field="cycleLengthDays" range={CYCLE_LENGTH_RANGE} {...props} />;
}

export function PeriodLengthField(props) {
  return <DayCountField field="periodLengthDays" range={PERIOD_LENGTH_RANGE} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 36,
  },
  stepButton: {width: 56, height: 56},
  value: {minWidth: 130, alignItems: 'center'},
});
