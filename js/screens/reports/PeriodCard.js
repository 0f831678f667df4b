import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {DailyChart} from '../../components/DailyChart';
import {FigureRow} from '../../components/FigureRow';
import {NO_VALUE} from '../../i18n/localization';
import {getSpanText} from '../../report/content/spans';
import {SPACING} from '../../theme/tokens';
import {LabelledValue} from './LabelledValue';

/** One `row` of the period table, with the period's chart. */
export function PeriodCard({period, columns, row, scaleMaximum}) {
  const [dates, ...fields] = columns.map((label, index) => ({label, value: getSpanText(row[index])}));
  return (
    <Card title={dates.value}>
      {period.method && <DailyChart dailyTotals={period.dailyTotals} scaleMaximum={scaleMaximum} />}
      <Divider bold style={styles.divider} />
      <FigureRow columnCount={3}>
        {fields
          .filter((field) => field.value !== NO_VALUE)
          .map((field) => (
            <LabelledValue key={field.label} {...field} />
          ))}
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: {marginVertical: SPACING.xs},
});
