import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useActions, useAppState} from '../hooks/useApp';
import {useLocalization} from '../hooks/useLocalization';
import {useSinglePress} from '../hooks/useSinglePress';
import {RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

const CONFIRMATION_TIMEOUT_MS = 4000;
// Long enough to reach Undo with a screen reader. An error has no timeout.
const ACTION_TIMEOUT_MS = 30000;

const CONFIRMATION_APPEARANCE = {
  icon: 'check-circle',
  background: 'inverseSurface',
  text: 'inverseText',
  accent: 'inversePrimary',
  buttonVariant: 'inverseText',
};
const ERROR_APPEARANCE = {
  icon: 'alert-circle',
  background: 'dangerContainer',
  text: 'text',
  accent: 'danger',
  buttonVariant: 'dangerText',
};

export function NoticeBar() {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const {dismissNotice, dismissError} = useActions();
  const notice = useAppState((state) => state.notice);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
    if (!notice || notice.isError) {
      return undefined;
    }
    const timeoutMs = notice.actions.length > 0 ? ACTION_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS;
    const timeoutId = setTimeout(dismissNotice, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  // The actions share one guard, because pressing one can move another under the finger.
  const pressAction = useSinglePress((action) => {
    dismissError();
    action.onPress();
  });

  if (!notice) {
    return null;
  }
  const {icon, background, text, accent, buttonVariant} = notice.isError ? ERROR_APPEARANCE : CONFIRMATION_APPEARANCE;
  // An error stays until it is closed, so it takes its own space and covers no part of the form.
  const positionStyle = notice.isError ? styles.inFlow : styles.floating;

  return (
    <View
      role={notice.isError ? 'alert' : 'status'}
      style={[styles.bar, positionStyle, {backgroundColor: colors[background]}]}
    >
      <View style={styles.messageRow}>
        <Icon name={icon} color={accent} size={22} />
        <Text variant="smallBody" color={text} style={styles.message}>
          {notice.message}
        </Text>
        <IconButton icon="close" label={t('common.closeMessage')} color={text} onPress={dismissNotice} />
      </View>
      {notice.actions.length > 0 && (
        <View style={styles.actions}>
          {notice.actions.map((action) => (
            <Button
              key={action.label}
              isSmall
              variant={buttonVariant}
              label={action.label}
              onPress={() => pressAction(action)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm, borderRadius: RADIUS.tile},
  inFlow: {marginTop: SPACING.sm},
  floating: {position: 'absolute', left: 0, right: 0, bottom: 0},
  messageRow: {flexDirection: 'row', alignItems: 'center', paddingLeft: 14},
  message: {flex: 1, paddingLeft: 10, paddingVertical: SPACING.md},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.sm,
    paddingHorizontal: 6,
  },
});
