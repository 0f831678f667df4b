import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IntensityDrops} from '../../components/IntensityDrops';
import {Pictogram} from '../../components/Pictogram';
import {Text} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {canUsePictogram} from '../../domain/methods';
import {FILL_LEVELS} from '../../domain/vocabulary';
import {useLocalization} from '../../hooks/useLocalization';
import {RADIUS, SPACING} from '../../theme/tokens';

function MethodTile({title, description, isSelected, children, ...tileProps}) {
  return (
    <Tile
      label={`${title}, ${description}`}
      isSelected={isSelected}
      radius={RADIUS.card}
      style={styles.tile}
      {...tileProps}
    >
      <View style={styles.row}>
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
        {isSelected && <Icon name="check-circle" size={22} />}
      </View>
      {children}
      <Text variant="smallBody" color="mutedText">
        {description}
      </Text>
    </Tile>
  );
}

export function MethodField({profile: {productTypes, method}, onChange}) {
  const {t} = useLocalization();
  const isPictogramAvailable = canUsePictogram(productTypes);
  const picturedType = productTypes[0] === 'tampon' ? 'tampon' : 'pad';

  return (
    <View role="radiogroup" aria-label={t('setup.method.question')} style={styles.group}>
      <MethodTile
        title={t('methods.pictogram')}
        description={t(isPictogramAvailable ? 'setup.pictogramDescription' : 'setup.pictogramUnavailable')}
        isSelected={method === 'pictogram'}
        isDisabled={!isPictogramAvailable}
        onPress={() => onChange({method: 'pictogram'})}
      >
        <View style={[styles.row, !isPictogramAvailable && styles.unavailable]}>
          {FILL_LEVELS.map((fillLevel) => (
            <Pictogram key={fillLevel} productType={picturedType} fillLevel={fillLevel} height={72} />
          ))}
        </View>
      </MethodTile>
      <MethodTile
        title={t('methods.diary')}
        description={t('setup.diaryDescription')}
        isSelected={method === 'diary'}
        onPress={() => onChange({method: 'diary'})}
      >
        <IntensityDrops intensity={3} />
      </MethodTile>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.md},
  tile: {gap: SPACING.sm, padding: 20},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  title: {flex: 1},
  unavailable: {opacity: 0.35},
});
