import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {describeProductTypes} from '../../i18n/diaryDescriptions';
import {joinDetails} from '../../i18n/joinDetails';
import {selectTodayMethod} from '../../store/selectors';
import {LanguageRow} from './LanguageRow';
import {PrivacySettings} from './PrivacySettings';
import {ReminderSettings} from './ReminderSettings';
import {SettingsGroup} from './SettingsGroup';

function describeProfile({cycleLengthDays, productTypes}, localization) {
  const products = describeProductTypes(productTypes, localization);
  return joinDetails([
    localization.t(cycleLengthDays === null ? 'settings.cycleVaries' : 'settings.cycleLength', {cycleLengthDays}),
    products[0].toUpperCase() + products.slice(1),
  ]);
}

export function SettingsScreen({navigation}) {
  const localization = useLocalization();
  const {t} = localization;
  const profile = useAppState((state) => state.profile);
  const isMethodDeferred = useAppState(selectTodayMethod) !== profile.method;
  const methodSubtitle = joinDetails([
    t(`methods.${profile.method}`),
    isMethodDeferred && t('settings.fromNextPeriod'),
  ]);

  return (
    <Screen title={t('settings.title')}>
      <ReminderSettings />
      <SettingsGroup title={t('settings.logging')}>
        <ListRow
          icon="water-outline"
          title={t('settings.method')}
          subtitle={methodSubtitle}
          onPress={() => navigation.navigate('Method')}
        />
        <ListRow
          icon="account-outline"
          title={t('profile.title')}
          subtitle={describeProfile(profile, localization)}
          onPress={() => navigation.navigate('Profile')}
        />
      </SettingsGroup>
      <PrivacySettings />
      <SettingsGroup title={t('settings.app')}>
        <LanguageRow />
        <ListRow icon="information-outline" title={t('about.title')} onPress={() => navigation.navigate('About')} />
      </SettingsGroup>
    </Screen>
  );
}
