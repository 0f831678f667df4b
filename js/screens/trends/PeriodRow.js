import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {describeTotal, TotalChip} from '../../components/TotalChip';
import {useLocalization} from '../../hooks/useLocalization';
import {describePeriodSummary} from '../../i18n/periodDescriptions';

export function PeriodRow({summary}) {
  const localization = useLocalization();
  const navigation = useNavigation();
  const title = localization.formatDateRange(summary.startDate, summary.lastBleedingDate);
  const subtitle = describePeriodSummary(summary, localization);

  return (
    <ListCard>
      <ListRow
        aria-label={`${title}, ${subtitle}, ${describeTotal(summary, localization)}`}
        title={title}
        subtitle={subtitle}
        isTrailingWide
        trailing={<TotalChip period={summary} />}
        onPress={() => navigation.navigate('Period', {date: summary.startDate})}
      />
    </ListCard>
  );
}
