import {useContext, useEffect} from 'react';
import {Keyboard, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useBackButton} from '../hooks/useBackButton';
import {RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Button} from './Button';
import {DialogCountContext} from './DialogHost';
import {Text} from './Text';

/**
 * Open while it is mounted. `actions` are Button props. Without `onDismiss` it cannot be closed by the user.
 * It is not a native modal, so that the app lock can cover it.
 */
export function Dialog({title, message, actions = [], onDismiss, children}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const setDialogCount = useContext(DialogCountContext);

  useBackButton(onDismiss);
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);

  return (
    <Portal>
      <View
        style={[
          styles.overlay,
          {backgroundColor: colors.backdrop, paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onDismiss?.()}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, {backgroundColor: colors.surface, borderColor: colors.border}]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="header">
              {title}
            </Text>
            {message ? <Text color="mutedText">{message}</Text> : null}
            {children}
            {actions.length > 0 && (
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
              </View>
            )}
          </ScrollView>
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.md},
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    marginVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: {gap: SPACING.md, padding: 20},
  actions: {gap: SPACING.sm, marginTop: SPACING.xs},
});
