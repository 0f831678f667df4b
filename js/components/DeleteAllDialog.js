import {useState} from 'react';
import {useActions} from '../hooks/useApp';
import {useLocalization} from '../hooks/useLocalization';
import {useSinglePress} from '../hooks/useSinglePress';
import {useTask} from '../hooks/useTask';
import {Dialog} from './Dialog';

/** Asks twice, then deletes all data. */
export function DeleteAllDialog({onDismiss}) {
  const {t} = useLocalization();
  const [deleteAllData] = useTask(useActions().deleteAllData);
  const [step, setStep] = useState('first');

  // Both steps share one guard, so that a double tap cannot confirm twice.
  const handleConfirm = useSinglePress(() => {
    if (step === 'first') {
      setStep('second');
    } else {
      onDismiss();
      deleteAllData();
    }
  });

  return (
    <Dialog
      title={t(`deleteAll.${step}.title`)}
      message={t(`deleteAll.${step}.message`)}
      onDismiss={onDismiss}
      actions={[
        {label: t(`deleteAll.${step}.confirm`), variant: 'danger', onPress: handleConfirm},
        {label: t('deleteAll.cancel'), variant: 'text', onPress: onDismiss},
      ]}
    />
  );
}
