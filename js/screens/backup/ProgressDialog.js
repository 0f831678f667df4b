import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Dialog} from '../../components/Dialog';
import {useLocalization} from '../../hooks/useLocalization';

/** `progress` runs from 0 to 1. */
export function ProgressDialog({title, progress}) {
  const {t} = useLocalization();
  return (
    <Dialog title={title} message={t('backup.keepOpen')}>
      <View style={styles.bar}>
        <ProgressBar aria-label={title} progress={progress} style={styles.bar} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: 4},
});
