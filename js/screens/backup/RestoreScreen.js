import {useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {TextField} from '../../components/TextField';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {describeError} from '../../i18n/describeError';
import {ProgressDialog} from './ProgressDialog';
import {RestoreConfirmDialog} from './RestoreConfirmDialog';

export function RestoreScreen() {
  const localization = useLocalization();
  const {t} = localization;
  const {pickBackupFile, releaseBackupFile, inspectBackup, restoreBackup} = useActions();
  const [file, setFile] = useState(null);
  const [typedCode, setTypedCode] = useState('');
  const [inspectionError, setInspectionError] = useState(null);
  const [backup, setBackup] = useState(null);
  const [progress, setProgress] = useState(0);

  const [chooseFile, isChoosing] = useTask(async () => {
    setFile((await pickBackupFile()) ?? file);
    setInspectionError(null);
  });

  const [checkFile, isChecking] = useTask(() => {
    setProgress(0);
    setInspectionError(null);
    return inspectBackup({file, typedCode, onProgress: setProgress}).then(setBackup, setInspectionError);
  });

  const [runRestore, isRestoring] = useTask((confirmedBackup) => {
    setProgress(0);
    return restoreBackup(confirmedBackup, setProgress);
  });

  useEffect(() => {
    if (!file) {
      return undefined;
    }
    return () => releaseBackupFile(file);
  }, [file, releaseBackupFile]);

  if (!file) {
    return (
      <Screen
        key="file"
        title={t('restore.title')}
        footer={
          <Button icon="folder-open-outline" label={t('restore.chooseFile')} isBusy={isChoosing} onPress={chooseFile} />
        }
      >
        <StateMessage icon="backup-restore" title={t('restore.introTitle')} message={t('restore.introMessage')} />
      </Screen>
    );
  }
  return (
    <Screen key="code" title={t('restore.title')} footer={<Button label={t('restore.open')} onPress={checkFile} />}>
      <ListCard>
        <ListRow
          icon="file-check-outline"
          title={t('restore.fileChosen')}
          value={t('restore.changeFile')}
          onPress={chooseFile}
        />
      </ListCard>
      <TextField
        multiline
        label={t('recoveryCode.title')}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        value={typedCode}
        errorMessage={inspectionError && describeError(inspectionError, localization)}
        onChangeText={setTypedCode}
      />
      <Paragraph variant="smallBody">{t('restore.codeHint')}</Paragraph>
      {(isChecking || isRestoring) && (
        <ProgressDialog title={t(isChecking ? 'restore.checking' : 'restore.restoring')} progress={progress} />
      )}
      {backup && (
        <RestoreConfirmDialog backup={backup} onConfirm={() => runRestore(backup)} onDismiss={() => setBackup(null)} />
      )}
    </Screen>
  );
}
