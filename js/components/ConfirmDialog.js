import {useLocalization} from '../hooks/useLocalization';
import {Dialog} from './Dialog';

/** Asks before a destructive action. Either answer closes it through `onDismiss`. */
export function ConfirmDialog({confirmLabel, cancelLabel, variant = 'danger', onConfirm, onDismiss, ...dialogProps}) {
  const {t} = useLocalization();

  function handleConfirm() {
    onDismiss();
    onConfirm();
  }

  return (
    <Dialog
      onDismiss={onDismiss}
      actions={[
        {label: confirmLabel ?? t('common.delete'), variant, onPress: handleConfirm},
        {label: cancelLabel ?? t('common.cancel'), variant: 'text', onPress: onDismiss},
      ]}
      {...dialogProps}
    />
  );
}
