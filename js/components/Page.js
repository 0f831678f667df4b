import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardScroll} from '../hooks/useKeyboardScroll';
import {RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {NoticeBar} from './NoticeBar';

/**
 * The frame of every screen: header, scrolling content, notice bar and footer, clear of the system bars and the
 * keyboard. If `isList`, `children` is a virtualized list that scrolls itself and takes SCROLL_PROPS.
 * A change of `contentKey` resets the scroll position.
 */
export function Page({
  header,
  footer,
  isFooterRaised = false,
  isList = false,
  hasNoticeBar = true,
  contentKey,
  children,
}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardScrollProps = useKeyboardScroll();
  const insetStyle = {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right};
  const raisedStyle = [styles.raisedFooter, {backgroundColor: colors.surface, borderColor: colors.border}];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, insetStyle, {backgroundColor: colors.background}]}
    >
      {header}
      <View style={styles.fill}>
        {isList ? (
          children
        ) : (
          <ScrollView key={contentKey} {...SCROLL_PROPS} {...keyboardScrollProps}>
            {children}
          </ScrollView>
        )}
        {hasNoticeBar && <NoticeBar />}
      </View>
      <View style={[isFooterRaised && footer && raisedStyle, {paddingBottom: insets.bottom}]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  raisedFooter: {borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
});

export const SCROLL_PROPS = {contentContainerStyle: styles.content, keyboardShouldPersistTaps: 'handled', tabIndex: 0};
