import {useState} from 'react';
import {BackHandler} from 'react-native';
import {Button} from '../../components/Button';
import {DeleteAllDialog} from '../../components/DeleteAllDialog';
import {Dialog} from '../../components/Dialog';
import {Page} from '../../components/Page';
import {useActions, useAppState} from '../../hooks/useApp';
import {useBackButton} from '../../hooks/useBackButton';
import {useLocalization} from '../../hooks/useLocalization';
import {PinCheck} from './PinCheck';

export function LockScreen() {
  const {t} = useLocalization();
  const {unlockApp} = useActions();
  const isNavigatorMounted = useAppState((state) => state.status !== 'starting');
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  // Enabled after the navigator has mounted, because the handler that is added last takes precedence.
  useBackButton(BackHandler.exitApp, isNavigatorMounted);

  return (
    <Page>
      <PinCheck title={t('lock.enter')} onSubmit={unlockApp} />
      <Button variant="text" label={t('lock.forgot')} onPress={() => setDialogName('forgot')} />
      {dialogName === 'forgot' && (
        <Dialog
          title={t('lock.forgot')}
          message={t('lock.forgotMessage')}
          onDismiss={closeDialog}
          actions={[
            {label: t('common.retry'), onPress: closeDialog},
            {label: t('deleteAll.title'), variant: 'dangerText', onPress: () => setDialogName('deleteAll')},
          ]}
        />
      )}
      {dialogName === 'deleteAll' && <DeleteAllDialog onDismiss={closeDialog} />}
    </Page>
  );
}
