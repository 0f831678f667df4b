import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {Heading} from '../../components/Heading';
import {HistoryGate} from '../../components/HistoryGate';
import {SCROLL_PROPS} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {getPresetRange} from '../../domain/reportRange';
import {useReportSource} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {analyzeRange} from '../../report/reportModel';
import {SPACING} from '../../theme/tokens';
import {PeriodRow} from './PeriodRow';
import {Treatments} from './Treatments';
import {TrendSummary} from './TrendSummary';

const PERIOD_COUNTS = [3, 6, 12, Infinity];

function Trends({navigation}) {
  const {t} = useLocalization();
  const diary = useReportSource();
  const [periodCount, setPeriodCount] = useState(PERIOD_COUNTS[0]);
  const figures = useMemo(() => {
    const range = getPresetRange(diary, periodCount);
    return range && analyzeRange(diary, range);
  }, [diary, periodCount]);

  if (!figures) {
    return (
      <Screen title={t('trends.title')}>
        <StateMessage icon="chart-bar" title={t('trends.emptyTitle')} message={t('trends.emptyMessage')} />
        <Treatments />
      </Screen>
    );
  }

  const options = PERIOD_COUNTS.map((count) => ({
    value: count,
    label: count === Infinity ? t('trends.all') : t('common.periodCount', {count}),
  }));
  const header = (
    <>
      {diary.periods.length > 1 && (
        <ChoiceGroup label={t('trends.range')} options={options} value={periodCount} onChange={setPeriodCount} />
      )}
      <TrendSummary figures={figures} />
      <Treatments />
      <Heading>{t('report.periods')}</Heading>
    </>
  );
  return (
    <Screen
      isList
      title={t('trends.title')}
      footer={
        <Button
          icon="file-document-outline"
          label={t('reports.new')}
          onPress={() => navigation.navigate('NewReport')}
        />
      }
    >
      <FlatList
        {...SCROLL_PROPS}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        data={[...figures.periods].reverse()}
        renderItem={({item}) => <PeriodRow summary={item} />}
      />
    </Screen>
  );
}

export function TrendsScreen(props) {
  return (
    <HistoryGate titleKey="trends.title">
      <Trends {...props} />
    </HistoryGate>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
});
