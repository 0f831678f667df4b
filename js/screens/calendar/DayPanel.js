import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Paragraph} from '../../components/Paragraph';
import {getDay, hasMeasurement} from '../../domain/days';
import {getEarliestEntryDate} from '../../domain/validation';
import {BLEEDING_STATUSES} from '../../domain/vocabulary';
import {useActions} from '../../hooks/useApp';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {describeCupReadings} from '../../i18n/diaryDescriptions';
import {DayDetailsRow} from '../day/DayDetailsRow';
import {DayHeader} from './DayHeader';
import {EntryRow} from './EntryRow';

/** Everything that is recorded for `date`, with the controls to change it. */
export function DayPanel({date}) {
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();
  const [setBleedingStatus] = useTask(useActions().setBleedingStatus);
  const {days, today} = useDiary();
  const day = getDay(days, date);
  const {bleedingStatus, cupFluidMl} = day.record;

  if (date > today && !day.isBleeding) {
    return (
      <>
        <DayHeader day={day} />
        <Paragraph>{t('errors.future_date')}</Paragraph>
      </>
    );
  }
  return (
    <>
      <DayHeader day={day} />
      {!hasMeasurement(day) && (
        <ChoiceGroup
          label={t('calendar.status')}
          options={BLEEDING_STATUSES.map((status) => ({value: status, label: t(`statuses.${status}`)}))}
          value={bleedingStatus}
          onChange={(status) => setBleedingStatus(date, status)}
        />
      )}
      <ListCard>
        {day.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {cupFluidMl && (
          <ListRow
            icon="cup-water"
            title={t('day.cupName')}
            subtitle={describeCupReadings(day.record, localization)}
            onPress={() => navigation.navigate('DayDetails', {date})}
          />
        )}
        <DayDetailsRow date={date} />
      </ListCard>
      {bleedingStatus && (
        <Button variant="text" label={t('calendar.clearStatus')} onPress={() => setBleedingStatus(date, null)} />
      )}
      {date < getEarliestEntryDate(today) && <Paragraph variant="smallBody">{t('errors.backdate_limit')}</Paragraph>}
    </>
  );
}
