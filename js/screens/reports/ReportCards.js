import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {DailyChart} from '../../components/DailyChart';
import {Figure} from '../../components/Figure';
import {FigureRow} from '../../components/FigureRow';
import {Text} from '../../components/Text';
import {joinDetails} from '../../i18n/descriptions';
import {NO_VALUE} from '../../i18n/localization';
import {describeAppendixDay} from '../../report/content/appendix';
import {getSpanText} from '../../report/content/spans';
import {SPACING} from '../../theme/tokens';

function LabelledValue({label, value}) {
  return (
    <View accessible style={styles.labelledValue}>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

export function OverviewCard({content: {title, subtitle, patientFields, figures}}) {
  return (
    <Card title={title}>
      <Text variant="caption" color="mutedText">
        {subtitle}
      </Text>
      {patientFields
        .filter((field) => field.value)
        .map((field) => (
          <LabelledValue key={field.label} {...field} />
        ))}
      <Divider bold style={styles.divider} />
      <FigureRow>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </FigureRow>
    </Card>
  );
}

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

function renderSpan(span, index) {
  return span.strongText === undefined ? (
    span
  ) : (
    <Text key={index} variant="smallLabel">
      {span.strongText}
    </Text>
  );
}

export function TextCard({title, paragraphs}) {
  return (
    <Card title={title}>
      {paragraphs.map((spans, index) => (
        <Text key={index} variant="smallBody">
          {spans.map(renderSpan)}
        </Text>
      ))}
    </Card>
  );
}

export function AppendixDayCard({day, localization}) {
  const {title, rows} = describeAppendixDay(day, localization);
  return <TextCard title={title} paragraphs={rows.map((row) => [joinDetails(row)])} />;
}

const styles = StyleSheet.create({
  labelledValue: {paddingRight: SPACING.sm},
  divider: {marginVertical: SPACING.xs},
});
