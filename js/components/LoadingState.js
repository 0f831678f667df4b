import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useLocalization} from '../hooks/useLocalization';
import {describeError} from '../i18n/describeError';
import {SPACING} from '../theme/tokens';
import {Button} from './Button';
import {StateMessage} from './StateMessage';
import {Text} from './Text';

/** A placeholder for content that is loading, or whose load failed with `error`. */
export function LoadingState({error, onRetry}) {
  const localization = useLocalization();
  const {t} = localization;

  if (error) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="warning"
        title={t('common.loadFailed')}
        message={describeError(error, localization)}
      >
        <Button variant="tonal" label={t('common.retry')} onPress={onRetry} />
      </StateMessage>
    );
  }
  return (
    <View style={styles.container}>
      <ActivityIndicator size={36} aria-label={t('common.loading')} />
      <Text color="mutedText">{t('common.loading')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg},
});
