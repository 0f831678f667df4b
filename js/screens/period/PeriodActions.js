import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {findJoinablePeriod} from '../../domain/edits/joining';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {EndPeriodDialog} from './EndPeriodDialog';
import {SplitPeriodDialog} from './SplitPeriodDialog';

export function PeriodActions({period}) {
  const {t, formatDateRange} = useLocalization();
  const navigation = useNavigation();
  const actions = useActions();
  const periods = useAppState((state) => state.periods);
  const [dialogName, setDialogName] = useState(null);
  const [setIntermenstrual] = useTask(actions.setIntermenstrual);
  const previous = findJoinablePeriod(periods, period);
  const closeDialog = () => setDialogName(null);

  const [confirmJoin] = useTask(async () => {
    await actions.joinPreviousPeriod(period.id);
    actions.showNotice(t('period.joined'));
  });

  const [confirmDeletion] = useTask(async () => {
    await actions.deletePeriod(period.id);
    navigation.goBack();
    actions.showNotice(t('period.deleted'));
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-end-outline"
          title={t(period.state === 'open' ? 'home.endPeriod' : 'period.changeEnd')}
          onPress={() => setDialogName('end')}
        />
        {period.lengthDays > 1 && (
          <ListRow icon="call-split" title={t('period.split')} onPress={() => setDialogName('split')} />
        )}
        {previous && (
          <ListRow
            icon="call-merge"
            title={t('period.join')}
            subtitle={formatDateRange(previous.startDate, previous.lastBleedingDate)}
            onPress={() => setDialogName('join')}
          />
        )}
        <SwitchRow
          icon="water-alert-outline"
          title={t('period.intermenstrual')}
          subtitle={t('period.intermenstrualHint')}
          isOn={period.isIntermenstrual}
          onChange={(isOn) => setIntermenstrual(period.id, isOn)}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('period.delete')}
          onPress={() => setDialogName('delete')}
        />
      </ListCard>
      {dialogName === 'end' && <EndPeriodDialog period={period} onDismiss={closeDialog} />}
      {dialogName === 'split' && <SplitPeriodDialog period={period} onDismiss={closeDialog} />}
      {dialogName === 'join' && (
        <ConfirmDialog
          title={t('period.joinTitle')}
          message={t('period.joinMessage')}
          confirmLabel={t('period.joinConfirm')}
          variant="primary"
          onConfirm={confirmJoin}
          onDismiss={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          title={t('period.deleteTitle')}
          message={t('period.deleteMessage')}
          onConfirm={confirmDeletion}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
