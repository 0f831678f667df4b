import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useDisplay';
import {SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A row of a ListCard. It starts with its `picture` or `icon`, and ends in its `value`, `trailing` or a chevron. */
export function ListRow({
  icon,
  picture,
  tone,
  title,
  subtitle,
  value,
  trailing,
  isTrailingWide = false,
  onPress,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && isTrailingWide;
  const valueText = value ? (
    <Text variant="button" color="primary" style={styles.value}>
      {value}
    </Text>
  ) : null;

  const content = (
    <>
      {icon && !isLargeText && <View style={styles.leading}>{picture || <IconBadge name={icon} tone={tone} />}</View>}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="mutedText">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {valueText}
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {onPress && !value && !trailing && <Icon name="chevron-right" color="mutedText" size={22} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 57,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  leading: {width: 38, alignItems: 'center'},
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stackedTrailing: {width: '100%', alignItems: 'flex-start'},
  titles: {flexShrink: 1},
  value: {flexShrink: 1},
});
