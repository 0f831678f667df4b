import {useState} from 'react';
import {BackHandler} from 'react-native';
import {Button} from '../../components/Button';
import {DeleteAllDialog} from '../../components/DeleteAllDialog';
import {Dialog} from '../../components/Dialog';
import {Page} from '../../components/Page';
import {useActions} from '../../hooks/useApp';
import {useBackButton} from '../../hooks/useBackButton';
import {useLocalization} from '../../hooks/useLocalization';
import {PinCheck} from './PinCheck';

export function LockScreen() {
  const {t} = useLocalization();
  const {unlockApp} = useActions();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  useBackButton(BackHandler.exitApp);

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
