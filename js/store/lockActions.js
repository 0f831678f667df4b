import {ValidationError} from '../domain/errors';
import {getRemainingDelayMs} from '../domain/pinPolicy';

// The PIN is kept in the key store beside the data key. Hashing six digits would protect nothing from its reader.
const PIN_ITEM = 'pin';
const FAILURES_ITEM = 'pinFailures';
const NO_FAILURES = {count: 0, lastFailureMs: 0};

export async function loadLock({services: {keyStore}, getState, setState}, {shouldLock}) {
  const [pin, failures] = await Promise.all([keyStore.getItem(PIN_ITEM), keyStore.getItem(FAILURES_ITEM)]);
  const isPinSet = pin !== null;
  const isLocked = isPinSet && (shouldLock || getState().isLocked);
  setState({isPinSet, isLocked, pinFailures: JSON.parse(failures) ?? NO_FAILURES});
}

/** Resolves if `pin` matches. A failure is counted in the key store, so that the delay survives a restart. */
export async function verifyPin({services: {keyStore}, getState, setState}, pin) {
  const storedPin = await keyStore.getItem(PIN_ITEM);
  // Nothing is awaited between reading and updating the count, so each concurrent attempt is counted.
  const previousFailures = getState().pinFailures;
  if (getRemainingDelayMs(previousFailures, Date.now()) > 0) {
    throw new ValidationError('pin_delayed', `the delay after ${previousFailures.count} failures has not elapsed`);
  }
  if (pin !== storedPin) {
    const pinFailures = {count: previousFailures.count + 1, lastFailureMs: Date.now()};
    setState({pinFailures});
    await keyStore.setItem(FAILURES_ITEM, JSON.stringify(pinFailures));
    throw new ValidationError('pin_wrong', `pin does not match; failure count is ${pinFailures.count}`);
  }
  if (previousFailures.count > 0) {
    await keyStore.removeItem(FAILURES_ITEM);
    setState({pinFailures: NO_FAILURES});
  }
}

export async function unlockApp(context, pin) {
  await verifyPin(context, pin);
  context.setState({isLocked: false});
}

export async function setPin({services, setState}, pin) {
  await services.keyStore.setItem(PIN_ITEM, pin);
  setState({isPinSet: true});
}

export async function removePin(context, currentPin) {
  await verifyPin(context, currentPin);
  await context.services.keyStore.removeItem(PIN_ITEM);
  context.setState({isPinSet: false});
}
