import {ListCard} from '../../components/ListCard';
import {PickerRow} from '../../components/PickerRow';
import {SwitchRow} from '../../components/SwitchRow';
import {getEarliestEntryDate} from '../../domain/validation';
import {useAppState} from '../../hooks/useApp';
import {useDayName} from '../../hooks/useDayName';
import {useLocalization} from '../../hooks/useLocalization';

/** The clot, leak and date rows of a logging form. `children` are further rows. */
export function EntryDetailsCard({clots, flooding, date, onChange, children}) {
  const {t} = useLocalization();
  const getDayName = useDayName();
  const today = useAppState((state) => state.today);

  return (
    <ListCard>
      <SwitchRow
        icon="circle-multiple-outline"
        title={t('logging.clot')}
        subtitle={t('logging.clotSize')}
        isOn={clots}
        onChange={(isOn) => onChange({clots: isOn})}
      />
      <SwitchRow
        icon="waves"
        title={t('logging.leak')}
        isOn={flooding}
        onChange={(isOn) => onChange({flooding: isOn})}
      />
      {children}
      <PickerRow
        title={t('common.date')}
        value={date}
        valueLabel={getDayName(date)}
        minimumDate={getEarliestEntryDate(today)}
        maximumDate={today}
        onChange={(pickedDate) => onChange({date: pickedDate})}
      />
    </ListCard>
  );
}
