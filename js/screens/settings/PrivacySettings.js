import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {DeleteAllDialog} from '../../components/DeleteAllDialog';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {describeLastBackup} from '../../i18n/storageDescriptions';
import {SettingsGroup} from './SettingsGroup';

export function PrivacySettings() {
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();
  const [updateProfile] = useTask(useActions().updateProfile);
  const isPinSet = useAppState((state) => state.isPinSet);
  const analyticsOptIn = useAppState((state) => state.profile.analyticsOptIn);
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <SettingsGroup title={t('settings.privacy')}>
        <SwitchRow
          icon="lock-outline"
          title={t('lock.title')}
          isOn={isPinSet}
          onChange={(isOn) => navigation.navigate('PinSetting', {isRemoving: !isOn})}
        />
        {isPinSet && (
          <ListRow
            icon="dialpad"
            title={t('lock.change')}
            onPress={() => navigation.navigate('PinSetting', {isRemoving: false})}
          />
        )}
        <SwitchRow
          icon="chart-line"
          title={t('settings.statistics')}
          subtitle={t('settings.statisticsHint')}
          isOn={analyticsOptIn}
          onChange={(isOn) => updateProfile({analyticsOptIn: isOn})}
        />
        <ListRow
          icon="backup-restore"
          title={t('backup.title')}
          subtitle={describeLastBackup(lastBackupAt, localization)}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow icon="message-outline" title={t('feedback.title')} onPress={() => navigation.navigate('Feedback')} />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('deleteAll.title')}
          onPress={() => setIsDeleting(true)}
        />
      </SettingsGroup>
      {isDeleting && <DeleteAllDialog onDismiss={() => setIsDeleting(false)} />}
    </>
  );
}
