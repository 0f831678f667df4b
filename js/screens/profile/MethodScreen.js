import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {useActions, useAppState} from '../../hooks/useApp';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useFormValues} from '../../hooks/useFormValues';
import {useLocalization} from '../../hooks/useLocalization';
import {selectOpenPeriod} from '../../store/selectors';
import {MethodField} from './MethodField';

export function MethodScreen() {
  const {t} = useLocalization();
  const {updateProfile} = useActions();
  const openMethod = useAppState((state) => selectOpenPeriod(state)?.method);
  const {values: profile, updateValues} = useFormValues(useAppState((state) => state.profile));
  const {submitForm, isSaving} = useFormSubmit(() => updateProfile({method: profile.method}), t('common.saved'));

  return (
    <Screen
      title={t('settings.method')}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <Paragraph>{t('profile.methodHint')}</Paragraph>
      <MethodField profile={profile} onChange={updateValues} />
      {openMethod && openMethod !== profile.method && (
        <Banner
          icon="information-outline"
          message={t('profile.methodDeferred', {method: t(`methods.${openMethod}`)})}
        />
      )}
    </Screen>
  );
}
