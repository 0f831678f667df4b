import {useMemo} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Banner';
import {SCROLL_PROPS} from '../../components/Page';
import {Paragraph} from '../../components/Paragraph';
import {useServices} from '../../hooks/useApp';
import {createLocalization} from '../../i18n/localization';
import {describeReport} from '../../report/content/reportContent';
import {AppendixDayCard} from './AppendixDayCard';
import {OverviewCard} from './OverviewCard';
import {PeriodCard} from './PeriodCard';
import {TableCard} from './TableCard';
import {TextCard} from './TextCard';

function listCards({model}, localization) {
  const content = describeReport(model, localization);
  const {flag, periodTable, charts, tables, sections, method} = content;
  return [
    <OverviewCard content={content} />,
    flag && <Banner title={flag.title} message={flag.text} />,
    ...model.periods.map((period, index) => (
      <PeriodCard
        period={period}
        columns={periodTable.columns}
        row={periodTable.rows[index]}
        scaleMaximum={charts.scaleMaximum}
      />
    )),
    <Paragraph variant="caption">{periodTable.note}</Paragraph>,
    ...tables.map((table) => <TableCard table={table} />),
    ...sections.map((section) => <TextCard {...section} />),
    <TextCard title={method.title} paragraphs={[[method.text]]} />,
    ...model.appendixDays.map((day) => <AppendixDayCard day={day} localization={localization} />),
  ].filter(Boolean);
}

/** The sections of a report's PDF as cards, in the language that the report was made in. */
export function ReportView({report, header}) {
  const {device} = useServices();
  const cards = useMemo(() => listCards(report, createLocalization(report.language, device)), [report, device]);
  return (
    <FlatList
      {...SCROLL_PROPS}
      ListHeaderComponent={header || null}
      initialNumToRender={12}
      data={cards}
      renderItem={({item}) => item}
    />
  );
}
