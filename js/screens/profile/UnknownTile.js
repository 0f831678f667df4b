import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';

export function UnknownTile({isSelected, onPress}) {
  const {t} = useLocalization();
  return (
    <Tile role="checkbox" label={t('setup.unknown')} isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <Text variant="label" align="center">
        {t('setup.unknown')}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {padding: SPACING.lg},
});
