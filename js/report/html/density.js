import {sumValues} from '../../domain/numbers';
import {getSpanText} from '../content/spans';

const MAX_ONE_PAGE_PERIOD_COUNT = 3;
// What fits on one page at the regular font size.
const MAX_TABLE_COUNT = 2;
const MAX_CHART_DAY_COUNT = 36;
const MAX_TEXT_LINE_COUNT = 10;
const CHARACTERS_PER_LINE = 110;
const LINES_PER_HEADING = 2;

function countSectionLines({paragraphs}) {
  const lines = paragraphs.flatMap((spans) => spans.map(getSpanText).join('').split('\n'));
  return LINES_PER_HEADING + sumValues(lines.map((line) => Math.floor(line.length / CHARACTERS_PER_LINE) + 1));
}

/** True if a report of up to three periods needs the smaller font size to stay on one page. */
export function needsCompactLayout({periodTable, tables, charts, sections}) {
  if (periodTable.rows.length > MAX_ONE_PAGE_PERIOD_COUNT + 1) {
    return false;
  }
  return (
    // The preset of three periods adds the ongoing one.
    periodTable.rows.length > MAX_ONE_PAGE_PERIOD_COUNT ||
    tables.length > MAX_TABLE_COUNT ||
    sumValues(charts.items.map((item) => item.dailyTotals.length)) > MAX_CHART_DAY_COUNT ||
    sumValues(sections.map(countSectionLines)) > MAX_TEXT_LINE_COUNT
  );
}
