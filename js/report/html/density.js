import {splitIntoChunks} from '../../domain/collections';
import {sumValues} from '../../domain/numbers';
import {getSpanText} from '../content/spans';

// Three periods, the ongoing one, and some bleeding between them.
const MAX_ONE_PAGE_PERIOD_COUNT = 6;

// Heights at the regular font size, in lines of body text.
const MAX_REGULAR_LINE_COUNT = 32;
const MAX_MEDIUM_LINE_COUNT = 41;
const LINES_PER_HEADING = 2;
const LINES_PER_TABLE_ROW = 1.6;
const LINES_PER_CHART_ROW = 8;

const CHARACTERS_PER_LINE = 110;
const CHARACTERS_PER_DATE_CELL = 13;
const DAYS_PER_CHART_ROW = 36;
const TABLES_PER_ROW = 2;

function countSectionLines({paragraphs}) {
  const lines = paragraphs.flatMap((spans) => spans.map(getSpanText).join('').split('\n'));
  return LINES_PER_HEADING + sumValues(lines.map((line) => Math.floor(line.length / CHARACTERS_PER_LINE) + 1));
}

function countTableLines({rows, note}) {
  return LINES_PER_HEADING + LINES_PER_TABLE_ROW * (rows.length + (note ? 2 : 1));
}

/** Estimates the height of those parts of a report whose height varies. */
function countLines({periodTable, tables, charts, sections}) {
  const chartDayCount = sumValues(charts.items.map((item) => item.dailyTotals.length));
  const lineCounts = [
    ...periodTable.rows.map(([dates]) => LINES_PER_TABLE_ROW + Math.floor(dates.length / CHARACTERS_PER_DATE_CELL)),
    LINES_PER_CHART_ROW * Math.ceil(chartDayCount / DAYS_PER_CHART_ROW),
    ...splitIntoChunks(tables, TABLES_PER_ROW).map((rowTables) => Math.max(...rowTables.map(countTableLines))),
    ...sections.map(countSectionLines),
  ];
  return sumValues(lineCounts);
}

/** Returns 'regular', 'medium' or 'compact': the largest type at which a short report stays on one page. */
export function selectDensity(content) {
  if (content.periodTable.rows.length > MAX_ONE_PAGE_PERIOD_COUNT) {
    return 'medium';
  }
  const lineCount = countLines(content);
  if (lineCount <= MAX_REGULAR_LINE_COUNT) {
    return 'regular';
  }
  return lineCount <= MAX_MEDIUM_LINE_COUNT ? 'medium' : 'compact';
}
