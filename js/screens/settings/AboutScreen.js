import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Drop} from '../../components/Drop';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {COEFFICIENT_TABLE} from '../../domain/estimates';
import {useServices} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {getCoefficientContext} from '../../i18n/getCoefficientContext';
import {SPACING} from '../../theme/tokens';

export function AboutScreen({navigation}) {
  const {t} = useLocalization();
  const {device} = useServices();

  return (
    <Screen title={t('about.title')}>
      <Card style={styles.card}>
        <Drop height={88} />
        <Text variant="headline">Milli</Text>
        <Text color="mutedText">{t('about.version', {version: device.getAppVersion()})}</Text>
        <Text variant="smallBody" color="mutedText" align="center" style={styles.statement}>
          {t('welcome.deviceText', getCoefficientContext())}
        </Text>
      </Card>
      <ListCard>
        <ListRow
          icon="stethoscope"
          title={t('welcome.readStatement')}
          onPress={() => navigation.navigate('Statement')}
        />
        <ListRow icon="scale-balance" title={t('about.licenses')} onPress={() => navigation.navigate('Licenses')} />
        <ListRow icon="table" title={t('about.coefficients')} subtitle={COEFFICIENT_TABLE.version} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: SPACING.xl},
  statement: {alignSelf: 'stretch'},
});
