import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {Drop} from '../../components/Drop';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useIsNarrow} from '../../hooks/useDisplay';
import {useLocalization} from '../../hooks/useLocalization';
import {getCoefficientContext} from '../../i18n/getCoefficientContext';
import {getNow} from '../../store/clock';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';

export function WelcomeScreen({navigation}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const isNarrow = useIsNarrow();
  const [hasConsented, setHasConsented] = useState(false);

  // On a small screen it follows the statements that it refers to, which a footer would cover.
  const consent = (
    <>
      <Checkbox label={t('welcome.consent')} isChecked={hasConsented} onChange={setHasConsented} />
      <Button
        label={t('welcome.start')}
        isDisabled={!hasConsented}
        onPress={() => navigation.navigate('Setup', {consentAcceptedAt: getNow()})}
      />
    </>
  );

  return (
    <Screen footer={!isNarrow && consent}>
      <View style={styles.hero}>
        <View style={[styles.logoCircle, {backgroundColor: colors.selected}]}>
          <Drop height={96} />
        </View>
        <Text role="heading" variant="hero" align="center" style={styles.heroText}>
          {t('welcome.title')}
        </Text>
        <Text color="mutedText" align="center" style={styles.heroText}>
          {t('welcome.subtitle')}
        </Text>
      </View>
      <ListCard>
        <ListRow icon="water-outline" title={t('welcome.estimatesTitle')} subtitle={t('welcome.estimatesText')} />
        <ListRow icon="lock-outline" title={t('welcome.privacyTitle')} subtitle={t('welcome.privacyText')} />
        <ListRow
          icon="stethoscope"
          title={t('welcome.deviceTitle')}
          subtitle={t('welcome.deviceText', getCoefficientContext())}
        />
      </ListCard>
      <View style={styles.links}>
        <Button variant="text" label={t('welcome.readStatement')} onPress={() => navigation.navigate('Statement')} />
        <Button variant="text" label={t('restore.title')} onPress={() => navigation.navigate('Restore')} />
      </View>
      {isNarrow && consent}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingTop: SPACING.sm},
  heroText: {alignSelf: 'stretch', paddingHorizontal: SPACING.lg},
  logoCircle: {width: 140, height: 140, borderRadius: 70, alignItems: 'center', justifyContent: 'center'},
  links: {alignItems: 'center', marginVertical: -SPACING.sm},
});
