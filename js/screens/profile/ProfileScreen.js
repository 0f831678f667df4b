import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Heading} from '../../components/Heading';
import {Screen} from '../../components/Screen';
import {getAvailableMethod} from '../../domain/methods';
import {useActions, useAppState} from '../../hooks/useApp';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useFormValues} from '../../hooks/useFormValues';
import {useLocalization} from '../../hooks/useLocalization';
import {CycleLengthField, PeriodLengthField} from './DayCountFields';
import {LastStartField} from './LastStartField';
import {ProductTypesField} from './ProductTypesField';

export function ProfileScreen() {
  const {t} = useLocalization();
  const {updateProfile} = useActions();
  const {values: profile, updateValues, hasChanges} = useFormValues(useAppState((state) => state.profile));
  const {submitForm, isSaving, isSaved} = useFormSubmit(() => updateProfile(profile), t('common.saved'));
  const hasProducts = profile.productTypes.length > 0;

  return (
    <Screen
      title={t('profile.title')}
      footer={<Button label={t('common.save')} isDisabled={!hasProducts} isBusy={isSaving} onPress={submitForm} />}
    >
      <Heading>{t('setup.cycleLength.question')}</Heading>
      <CycleLengthField profile={profile} onChange={updateValues} />
      <Heading>{t('setup.periodLength.question')}</Heading>
      <PeriodLengthField profile={profile} onChange={updateValues} />
      <Heading>{t('setup.lastStart.question')}</Heading>
      <LastStartField profile={profile} onChange={updateValues} />
      <Heading>{t('setup.products.question')}</Heading>
      <ProductTypesField profile={profile} onChange={updateValues} />
      {!hasProducts && <Banner message={t('profile.productsMissing')} />}
      {hasProducts && getAvailableMethod(profile) !== profile.method && (
        <Banner message={t('profile.methodWillChange')} />
      )}
      <DiscardGuard hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}
