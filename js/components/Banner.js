import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useDisplay';
import {RADIUS} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** An amber message. With `linkLabel` and `onPress`, all of it is a link. */
export function Banner({icon = 'alert-circle-outline', title, message, linkLabel, onPress}) {
  const {colors} = useAppTheme();
  const isLargeText = useIsLargeText();
  const style = [styles.banner, {backgroundColor: colors.warning}];

  const content = (
    <>
      {!isLargeText && <Icon name={icon} color="onWarning" size={22} />}
      <View style={styles.body}>
        {title ? (
          <Text variant="smallLabel" color="onWarning">
            {title}
          </Text>
        ) : null}
        <Text variant="smallBody" color="onWarning">
          {message}
        </Text>
        {onPress && (
          <Text variant="smallLabel" color="onWarning" style={styles.link}>
            {linkLabel}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role="link"
      aria-label={[title, message, linkLabel].filter(Boolean).join(' ')}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADIUS.tile},
  body: {flex: 1, gap: 2},
  link: {textDecorationLine: 'underline'},
});
