import {useState} from 'react';
import {Button} from '../../components/Button';
import {HistoryGate} from '../../components/HistoryGate';
import {Screen} from '../../components/Screen';
import {getMethodForDate} from '../../domain/methods';
import {getEarliestEntryDate} from '../../domain/validation';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {FORM_ROUTE_BY_METHOD} from '../../navigation/destinations';
import {DayPanel} from './DayPanel';
import {MonthCard} from './MonthCard';

function Calendar({navigation}) {
  const {t} = useLocalization();
  const {periods, profile, today} = useDiary();
  const [selectedDate, setSelectedDate] = useState(today);
  const canAddEntry = selectedDate <= today && selectedDate >= getEarliestEntryDate(today);

  function openForm() {
    navigation.navigate(FORM_ROUTE_BY_METHOD[getMethodForDate(periods, selectedDate, profile)], {date: selectedDate});
  }

  return (
    <Screen
      title={t('calendar.title')}
      headerAction={<Button variant="text" label={t('common.today')} onPress={() => setSelectedDate(today)} />}
      footer={canAddEntry && <Button variant="tonal" icon="plus" label={t('calendar.add')} onPress={openForm} />}
    >
      <MonthCard selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      <DayPanel date={selectedDate} />
    </Screen>
  );
}

export function CalendarScreen(props) {
  return (
    <HistoryGate titleKey="calendar.title">
      <Calendar {...props} />
    </HistoryGate>
  );
}
