import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListCard} from '../../components/ListCard';
import {Text} from '../../components/Text';
import {describeTotal, TotalChip} from '../../components/TotalChip';
import {Touchable} from '../../components/Touchable';
import {getLocalDate} from '../../domain/dates';
import {useIsLargeText} from '../../hooks/useDisplay';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';

export function ReportRow({report, onPress}) {
  const localization = useLocalization();
  const {t, formatDate, formatDateRange} = localization;
  const isLargeText = useIsLargeText();
  const title = formatDateRange(report.rangeStart, report.rangeEnd);
  const created = t('reports.created', {date: formatDate(getLocalDate(report.createdAt), 'longWithYear')});
  const spokenTotals = report.periods.map((period) => describeTotal(period, localization));

  return (
    <ListCard>
      <Touchable aria-label={[title, created, ...spokenTotals].join(', ')} onPress={onPress} style={styles.row}>
        {!isLargeText && <IconBadge name="file-document-outline" />}
        <View style={styles.fill}>
          <View style={styles.header}>
            <View style={styles.fill}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="mutedText">
                {created}
              </Text>
            </View>
            <Icon name="chevron-right" color="mutedText" size={22} />
          </View>
          <View style={styles.chips}>
            {report.periods.map((period) => (
              <TotalChip key={period.id} period={period} />
            ))}
          </View>
        </View>
      </Touchable>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 14, padding: SPACING.lg},
  fill: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center'},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm},
});
