import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/tokens';

export function LabelledValue({label, value}) {
  return (
    <View accessible style={styles.container}>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingRight: SPACING.sm},
});
