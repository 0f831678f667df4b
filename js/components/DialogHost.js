import {createContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** Provides the setter of the number of open dialogs. */
export const DialogCountContext = createContext(null);

/** Draws dialogs above `children`, and hides `children` from screen readers while one is open. */
export function DialogHost({children}) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
