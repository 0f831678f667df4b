import {ChoiceGroup} from '../../components/ChoiceGroup';
import {ListCard} from '../../components/ListCard';
import {PickerRow} from '../../components/PickerRow';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';

const PRESET_PERIOD_COUNTS = [1, 3, 6, Infinity];

/** A preset's `periodCount`, and the dates of `range`. Changing a date replaces the preset with a custom range. */
export function RangeField({periodCount, range, onSelectPreset, onChangeRange}) {
  const {t, formatDate} = useLocalization();
  const today = useAppState((state) => state.today);
  const options = PRESET_PERIOD_COUNTS.map((count) => ({
    value: count,
    label: count === Infinity ? t('newReport.allPeriods') : t('newReport.lastPeriods', {count}),
  }));

  return (
    <>
      <ChoiceGroup
        label={t('newReport.range')}
        columnCount={2}
        options={options}
        value={periodCount}
        onChange={onSelectPreset}
      />
      <ListCard>
        {['rangeStart', 'rangeEnd'].map((field) => (
          <PickerRow
            key={field}
            title={t(`newReport.${field}`)}
            value={range[field]}
            valueLabel={formatDate(range[field], 'shortWithYear')}
            maximumDate={today}
            onChange={(date) => onChangeRange({...range, [field]: date})}
          />
        ))}
      </ListCard>
    </>
  );
}
