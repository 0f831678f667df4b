import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {useActions} from '../../hooks/useApp';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useLocalization} from '../../hooks/useLocalization';
import {PinCheck} from './PinCheck';
import {PinGate} from './PinGate';
import {PinPad} from './PinPad';

function NewPinForm() {
  const {t} = useLocalization();
  const {submitForm} = useFormSubmit(useActions().setPin, t('lock.saved'));
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function confirmPin(pin) {
    if (pin === firstPin) {
      submitForm(pin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  if (firstPin === null) {
    return (
      <PinPad
        title={t('lock.choose')}
        message={t('lock.warning')}
        errorMessage={hasMismatch && t('lock.mismatch')}
        onComplete={setFirstPin}
      />
    );
  }
  return <PinPad title={t('lock.repeat')} message={t('lock.warning')} onComplete={confirmPin} />;
}

/** Sets or changes the PIN, or removes it if the `isRemoving` parameter is true. */
export function PinSettingScreen({navigation, route}) {
  const {t} = useLocalization();
  const {removePin, showNotice} = useActions();

  async function turnLockOff(pin) {
    await removePin(pin);
    navigation.goBack();
    showNotice(t('lock.removed'));
  }

  if (route.params.isRemoving) {
    return (
      <Screen title={t('lock.title')}>
        <PinCheck title={t('lock.enterToRemove')} onSubmit={turnLockOff} />
      </Screen>
    );
  }
  return (
    <PinGate title={t('lock.title')}>
      <Screen title={t('lock.title')}>
        <NewPinForm />
      </Screen>
    </PinGate>
  );
}
