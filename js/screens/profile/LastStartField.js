import {ListCard} from '../../components/ListCard';
import {PickerRow} from '../../components/PickerRow';
import {useAppState} from '../../hooks/useApp';
import {useDayName} from '../../hooks/useDayName';
import {useLocalization} from '../../hooks/useLocalization';
import {UnknownTile} from './UnknownTile';

/** `lastPeriodStart` is undefined until the user answers, and null for "not sure". */
export function LastStartField({profile: {lastPeriodStart}, onChange}) {
  const {t} = useLocalization();
  const getDayName = useDayName();
  const today = useAppState((state) => state.today);

  return (
    <>
      <ListCard>
        <PickerRow
          title={t('setup.firstDay')}
          value={lastPeriodStart ?? today}
          valueLabel={lastPeriodStart ? getDayName(lastPeriodStart) : t('common.chooseDate')}
          maximumDate={today}
          onChange={(date) => onChange({lastPeriodStart: date})}
        />
      </ListCard>
      <UnknownTile
        isSelected={lastPeriodStart === null}
        onPress={() => onChange({lastPeriodStart: lastPeriodStart === null ? today : null})}
      />
    </>
  );
}
