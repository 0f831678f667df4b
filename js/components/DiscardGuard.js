import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useLocalization} from '../hooks/useLocalization';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before the user leaves a form that `hasChanges`. */
export function DiscardGuard({hasChanges}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasChanges, ({data}) => setPendingAction(data.action));

  if (!pendingAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onDismiss={() => setPendingAction(null)}
    />
  );
}
