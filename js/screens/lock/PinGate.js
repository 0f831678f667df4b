import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {PinCheck} from './PinCheck';

/** Asks for the PIN, if one is set, before it shows the screen in `children`. */
export function PinGate({title, children}) {
  const {t} = useLocalization();
  const {verifyPin} = useActions();
  const [isVerified, setIsVerified] = useState(!useAppState((state) => state.isPinSet));

  async function submitPin(pin) {
    await verifyPin(pin);
    setIsVerified(true);
  }

  if (isVerified) {
    return children;
  }
  return (
    <Screen title={title}>
      <PinCheck title={t('lock.enterCurrent')} onSubmit={submitPin} />
    </Screen>
  );
}
