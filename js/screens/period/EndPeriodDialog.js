import {useState} from 'react';
import {DatePicker} from '../../components/DatePicker';
import {Dialog} from '../../components/Dialog';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {findLatestDate} from '../../domain/dates';
import {useActions, useAppState} from '../../hooks/useApp';
import {useDayName} from '../../hooks/useDayName';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';

export function EndPeriodDialog({period, onDismiss}) {
  const {t, formatDate} = useLocalization();
  const {endPeriod, showNotice} = useActions();
  const getDayName = useDayName();
  const today = useAppState((state) => state.today);
  const [endDate, setEndDate] = useState(period.lastBleedingDate);
  const [isPicking, setIsPicking] = useState(false);

  const [confirmEnd] = useTask(async () => {
    onDismiss();
    if (await endPeriod(period.id, endDate)) {
      showNotice(t('period.ended', {date: formatDate(endDate, 'weekdayLong')}));
    }
  });

  if (isPicking) {
    return (
      <DatePicker
        mode="date"
        title={t('period.lastDay')}
        value={endDate}
        minimumDate={period.startDate}
        maximumDate={findLatestDate([today, period.lastBleedingDate])}
        onConfirm={setEndDate}
        onDismiss={() => setIsPicking(false)}
      />
    );
  }
  return (
    <Dialog
      title={t('period.endTitle')}
      onDismiss={onDismiss}
      actions={[
        {label: t(period.state === 'open' ? 'home.endPeriod' : 'common.save'), onPress: confirmEnd},
        {label: t('common.cancel'), variant: 'text', onPress: onDismiss},
      ]}
    >
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('period.lastDay')}
          value={getDayName(endDate)}
          onPress={() => setIsPicking(true)}
        />
      </ListCard>
    </Dialog>
  );
}
