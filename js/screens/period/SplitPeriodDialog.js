import {useState} from 'react';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {Dialog} from '../../components/Dialog';
import {listBleedingDates} from '../../domain/periods';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';

export function SplitPeriodDialog({period, onDismiss}) {
  const {t, formatDate} = useLocalization();
  const {splitPeriod, showNotice} = useActions();
  const [startDate, setStartDate] = useState(null);
  const options = listBleedingDates(period)
    .slice(1)
    .map((date) => ({value: date, label: formatDate(date, 'short')}));

  const [confirmSplit] = useTask(async () => {
    onDismiss();
    await splitPeriod(period.id, startDate);
    showNotice(t('period.splitDone', {date: formatDate(startDate, 'long')}));
  });

  return (
    <Dialog
      title={t('period.split')}
      message={t('period.splitQuestion')}
      onDismiss={onDismiss}
      actions={[
        {label: t('period.splitConfirm'), isDisabled: startDate === null, onPress: confirmSplit},
        {label: t('common.cancel'), variant: 'text', onPress: onDismiss},
      ]}
    >
      <ChoiceGroup
        label={t('period.splitQuestion')}
        columnCount={3}
        options={options}
        value={startDate}
        onChange={setStartDate}
      />
    </Dialog>
  );
}
