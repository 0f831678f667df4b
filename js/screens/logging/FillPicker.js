import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Pictogram} from '../../components/Pictogram';
import {Text} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {FILL_LEVELS} from '../../domain/vocabulary';
import {useIsLargeText} from '../../hooks/useDisplay';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';

export function FillPicker({label, productType, value, onChange}) {
  const {t} = useLocalization();
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {FILL_LEVELS.map((fillLevel) => (
        <View key={fillLevel} style={[styles.cell, isLargeText && styles.wideCell]}>
          <Tile
            label={t(`fillLevels.${fillLevel}`)}
            isSelected={fillLevel === value}
            onPress={() => onChange(fillLevel)}
            style={styles.tile}
          >
            <Pictogram productType={productType} fillLevel={fillLevel} height={76} />
            <Text variant="smallLabel" align="center">
              {t(`fillLevels.${fillLevel}`)}
            </Text>
            <View style={styles.checkMark}>{fillLevel === value && <Icon name="check-circle" size={20} />}</View>
          </Tile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -SPACING.xs},
  cell: {width: '33.3%', padding: SPACING.xs},
  wideCell: {width: '50%'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  checkMark: {position: 'absolute', top: 6, right: 6},
});
