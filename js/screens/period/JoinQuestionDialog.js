import {Dialog} from '../../components/Dialog';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';

/** Asks whether a write that would start a period soon after another belongs to that one. */
export function JoinQuestionDialog() {
  const {t, formatDate} = useLocalization();
  const question = useAppState((state) => state.joinQuestion);

  if (!question) {
    return null;
  }
  const {periodId, previousEndDate, hasGap, resolve} = question;
  const message = t('join.message', {
    startDate: formatDate(periodId, 'long'),
    endDate: formatDate(previousEndDate, 'long'),
  });
  return (
    <Dialog
      title={t('join.title')}
      message={hasGap ? `${message} ${t('join.gapNote')}` : message}
      onDismiss={() => resolve(null)}
      actions={[
        {label: t('join.same'), variant: 'tonal', onPress: () => resolve('same')},
        {label: t('join.new'), variant: 'tonal', onPress: () => resolve('new')},
        {label: t('common.cancel'), variant: 'text', onPress: () => resolve(null)},
      ]}
    />
  );
}
