import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Checkbox} from '../../components/Checkbox';
import {LoadingState} from '../../components/LoadingState';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {splitIntoChunks} from '../../domain/collections';
import {useActions} from '../../hooks/useApp';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';
import {PinGate} from '../lock/PinGate';
import {ExportButton} from './ExportButton';

const GROUPS_PER_LINE = 2;

function RecoveryCode({navigation}) {
  const {t} = useLocalization();
  const {getRecoveryCode, confirmRecoveryCode} = useActions();
  const {value: recoveryCode, error, reloadValue} = useAsyncValue(getRecoveryCode);
  const [isKept, setIsKept] = useState(false);

  if (!recoveryCode) {
    return (
      <Screen title={t('recoveryCode.title')}>
        <LoadingState error={error} onRetry={reloadValue} />
      </Screen>
    );
  }
  const {code, groups, isConfirmed} = recoveryCode;
  const lines = splitIntoChunks(groups, GROUPS_PER_LINE).map((lineGroups) => lineGroups.join('   '));
  const spelledCode = groups.map((group) => [...group].join(' ')).join(', ');

  async function storeCode() {
    await confirmRecoveryCode(code);
    return true;
  }

  return (
    <Screen
      title={t('recoveryCode.title')}
      footer={
        !isConfirmed && <ExportButton isDisabled={!isKept} prepareExport={storeCode} onSaved={navigation.goBack} />
      }
    >
      <Paragraph>{t('recoveryCode.explanation')}</Paragraph>
      <Card>
        <Text
          selectable
          aria-label={`${t('recoveryCode.title')}: ${spelledCode}`}
          role="group"
          variant="header"
          align="center"
          style={styles.code}
        >
          {lines.join('\n')}
        </Text>
      </Card>
      <Banner icon="key-alert-outline" message={t('recoveryCode.warning')} />
      {!isConfirmed && <Checkbox label={t('recoveryCode.confirm')} isChecked={isKept} onChange={setIsKept} />}
    </Screen>
  );
}

export function RecoveryCodeScreen(props) {
  const {t} = useLocalization();
  return (
    <PinGate title={t('recoveryCode.title')}>
      <RecoveryCode {...props} />
    </PinGate>
  );
}

const styles = StyleSheet.create({
  code: {paddingVertical: SPACING.sm, fontSize: 22, lineHeight: 36, letterSpacing: 2},
});
