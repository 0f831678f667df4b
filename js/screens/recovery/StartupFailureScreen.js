import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {DeleteAllDialog} from '../../components/DeleteAllDialog';
import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';

const LOST_KEY = {name: 'lostKey', icon: 'key-alert-outline', canRestore: true};
const FAILURES_BY_CODE = {
  key_missing: LOST_KEY,
  key_mismatch: LOST_KEY,
  key_store_unavailable: {name: 'keyStore', icon: 'lock-alert-outline'},
  newer_format: {name: 'newerFormat', icon: 'update'},
  disk_full: {name: 'diskFull', icon: 'database-alert-outline'},
  delete_failed: {name: 'deletion', icon: 'delete-alert-outline'},
};
const OTHER_FAILURE = {name: 'unreadable', icon: 'file-alert-outline'};

export function StartupFailureScreen({navigation}) {
  const {t} = useLocalization();
  const {startApp} = useActions();
  const {name, icon, canRestore} = useAppState((state) => FAILURES_BY_CODE[state.startupError?.code] ?? OTHER_FAILURE);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen>
      <StateMessage
        icon={icon}
        tone="warning"
        title={t(`startup.${name}.title`)}
        message={t(`startup.${name}.message`)}
      />
      <View style={styles.actions}>
        {canRestore && <Button label={t('restore.title')} onPress={() => navigation.navigate('Restore')} />}
        <Button variant={canRestore ? 'tonal' : 'primary'} label={t('common.retry')} onPress={startApp} />
        <Button variant="dangerText" label={t('deleteAll.title')} onPress={() => setIsDeleting(true)} />
      </View>
      {isDeleting && <DeleteAllDialog onDismiss={() => setIsDeleting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {gap: SPACING.sm},
});
