import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {describeLastBackup} from '../../i18n/storageDescriptions';
import {ExportButton} from './ExportButton';

export function BackupScreen({navigation}) {
  const localization = useLocalization();
  const {t} = localization;
  const {getRecoveryCode} = useActions();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);

  async function requireRecoveryCode() {
    const {isConfirmed} = await getRecoveryCode();
    if (!isConfirmed) {
      navigation.navigate('RecoveryCode');
    }
    return isConfirmed;
  }

  return (
    <Screen title={t('backup.title')} footer={<ExportButton prepareExport={requireRecoveryCode} />}>
      <StateMessage
        icon={lastBackupAt ? 'shield-check-outline' : 'shield-outline'}
        title={describeLastBackup(lastBackupAt, localization)}
        message={t('backup.explanation')}
      />
      <ListCard>
        <ListRow
          icon="key-outline"
          title={t('recoveryCode.show')}
          subtitle={t('recoveryCode.showHint')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
        <ListRow
          icon="backup-restore"
          title={t('restore.title')}
          subtitle={t('restore.rowHint')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ListCard>
    </Screen>
  );
}
