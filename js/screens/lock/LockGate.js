import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {DialogHost} from '../../components/DialogHost';
import {LogoCover} from '../../components/LogoCover';
import {useAppState} from '../../hooks/useApp';
import {LockScreen} from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so that a half-filled form survives. */
export function LockGate({children}) {
  const isLocked = useAppState((state) => state.isLocked);
  // The first frame after a return is drawn before the app can decide whether to lock.
  const isCovered = useAppState((state) => state.isPinSet && state.backgroundedAtMs !== null);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View aria-hidden={isLocked || isCovered} collapsable={false} style={isLocked ? styles.hidden : styles.fill}>
        {children}
      </View>
      {isLocked && (
        <DialogHost>
          <LockScreen />
        </DialogHost>
      )}
      {isCovered && <LogoCover />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
});
