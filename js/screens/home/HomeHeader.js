import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Drop} from '../../components/Drop';
import {HeaderBar} from '../../components/HeaderBar';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../../theme/tokens';

export function HomeHeader() {
  const {t, formatDate} = useLocalization();
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);
  const dateLabel = formatDate(today, 'header');

  const logo = (
    <View style={styles.logo}>
      <Drop height={28} />
    </View>
  );
  const calendarButton = (
    <Touchable
      aria-label={`${dateLabel}, ${t('home.openCalendar')}`}
      onPress={() => navigation.navigate('Calendar')}
      style={styles.date}
    >
      <Text variant="caption" color="mutedText">
        {dateLabel}
      </Text>
      <Icon name="calendar-month-outline" />
    </Touchable>
  );
  return <HeaderBar leading={logo} title="Milli" trailing={calendarButton} />;
}

const styles = StyleSheet.create({
  logo: {marginLeft: SPACING.md, marginRight: 6},
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
