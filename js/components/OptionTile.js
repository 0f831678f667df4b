import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useDisplay';
import {SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Tile} from './Tile';

/** A full-width tile with a picture, a title and a description. */
export function OptionTile({picture, title, description, isSelected, ...tileProps}) {
  const isLargeText = useIsLargeText();
  return (
    <Tile label={`${title}, ${description}`} isSelected={isSelected} style={styles.tile} {...tileProps}>
      {!isLargeText && picture}
      <View style={styles.texts}>
        {isLargeText && picture}
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="mutedText">
          {description}
        </Text>
      </View>
      <View style={styles.checkMark}>{isSelected && <Icon name="check-circle" size={22} />}</View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 68,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1, gap: 2},
  checkMark: {width: 22, marginLeft: -SPACING.md},
});
