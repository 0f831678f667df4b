import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useActions, useAppState} from '../hooks/useApp';
import {useLocalization} from '../hooks/useLocalization';
import {RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

const CONFIRMATION_TIMEOUT_MS = 4000;
// Long enough to reach Undo with a screen reader. An error has no timeout.
const ACTION_TIMEOUT_MS = 30000;

export function NoticeBar() {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const {dismissNotice} = useActions();
  const notice = useAppState((state) => state.notice);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
    if (!notice || notice.isError) {
      return undefined;
    }
    const timeoutId = setTimeout(
      dismissNotice,
      notice.actions.length > 0 ? ACTION_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  if (!notice) {
    return null;
  }
  return (
    <View role={notice.isError ? 'alert' : 'status'} style={[styles.bar, {backgroundColor: colors.inverseSurface}]}>
      <View style={styles.messageRow}>
        <Icon name={notice.isError ? 'alert-circle-outline' : 'check-circle'} color="inversePrimary" size={22} />
        <Text variant="smallBody" color="inverseText" style={styles.message}>
          {notice.message}
        </Text>
        <IconButton icon="close" label={t('common.closeMessage')} color="inverseText" onPress={dismissNotice} />
      </View>
      {notice.actions.length > 0 && (
        <View style={styles.actions}>
          {notice.actions.map((action) => (
            <Button key={action.label} variant="inverseText" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.sm, borderRadius: RADIUS.tile},
  messageRow: {flexDirection: 'row', alignItems: 'center', paddingLeft: 14},
  message: {flex: 1, paddingLeft: 10, paddingVertical: SPACING.md},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
