import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Pictogram} from '../../components/Pictogram';
import {Text} from '../../components/Text';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';

function getMessageKey(period) {
  if (!period) {
    return 'home.empty';
  }
  return period.days.some((day) => day.record.cupFluidMl) ? 'home.onlyCupReadings' : 'home.noAmounts';
}

/** `period`, if there is one, has no entries. */
export function EmptyCard({period}) {
  const {t} = useLocalization();
  return (
    <Card>
      <View style={styles.pictures}>
        <Pictogram productType="pad" height={62} />
        <Pictogram productType="tampon" height={62} />
      </View>
      <Text color="mutedText" align="center" style={styles.message}>
        {t(getMessageKey(period))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pictures: {flexDirection: 'row', justifyContent: 'center'},
  message: {paddingHorizontal: SPACING.xl},
});
