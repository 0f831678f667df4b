import {getBarHeight} from '../../domain/chartGeometry';
import {splitIntoChunks} from '../../domain/collections';
import {sumValues} from '../../domain/numbers';
import {formatAmount} from '../../i18n/localization';
import {mapInChunks} from '../../storage/mapInChunks';
import {markup} from './markup';
import {CHART_GAP, CONTENT_WIDTH} from './stylesheet';

const COLUMN_WIDTH_RANGE = {min: 17, max: 28};
const BAR_WIDTH_RATIO = 0.7;
const PLOT_HEIGHT_BY_DENSITY = {regular: 84, medium: 72, compact: 42};
const LABEL_HEIGHT = 15;
const CHARTS_PER_ROW = 4;

// The chart of a short period is as wide as its caption.
const CAPTION_COLUMN_COUNT = 5;

/** Narrows the columns until CHARTS_PER_ROW charts of average length share a row. */
function getColumnWidth(items) {
  const chartCount = Math.min(items.length, CHARTS_PER_ROW);
  const dayCounts = items.map((item) => Math.max(item.dailyTotals.length, CAPTION_COLUMN_COUNT));
  const meanDayCount = sumValues(dayCounts) / items.length;
  const width = Math.floor((CONTENT_WIDTH - chartCount * CHART_GAP) / (chartCount * meanDayCount));
  return Math.min(COLUMN_WIDTH_RANGE.max, Math.max(COLUMN_WIDTH_RANGE.min, width));
}

function renderColumn({totalHundredths, dayNumber}, index, {scaleMaximum, columnWidth, plotHeight}) {
  const baselineY = LABEL_HEIGHT + plotHeight;
  const height = getBarHeight(totalHundredths, scaleMaximum, plotHeight);
  const width = Math.round(columnWidth * BAR_WIDTH_RATIO);
  const centerX = (index + 0.5) * columnWidth;
  return [
    markup`<rect class="bar" x="${centerX - width / 2}" y="${baselineY - height}" width="${width}" height="${height}" rx="3"/>`,
    markup`<text class="value" x="${centerX}" y="${baselineY - height - 4}">${formatAmount(totalHundredths)}</text>`,
    markup`<text class="day" x="${centerX}" y="${baselineY + LABEL_HEIGHT - 2}">${dayNumber}</text>`,
  ];
}

function renderRow(days, layout) {
  const columns = days.map((day, index) => renderColumn(day, index, layout));
  const height = layout.plotHeight + 2 * LABEL_HEIGHT;
  return markup`<svg width="${days.length * layout.columnWidth}" height="${height}">${columns}</svg>`;
}

/** A period that is wider than the page continues on further rows. */
function renderChart({title, dailyTotals}, layout) {
  const days = dailyTotals.map((day, index) => ({...day, dayNumber: index + 1}));
  const rows = splitIntoChunks(days, Math.floor(CONTENT_WIDTH / layout.columnWidth));
  return markup`<figure><figcaption>${title}</figcaption>${rows.map((row) => renderRow(row, layout))}</figure>`;
}

export async function renderCharts({title, hint, scaleMaximum, items}, density) {
  const plotHeight = PLOT_HEIGHT_BY_DENSITY[density];
  const layout = {scaleMaximum, plotHeight, columnWidth: getColumnWidth(items)};
  const charts = await mapInChunks(items, (item) => renderChart(item, layout));
  return markup`
    <h2>${title} <span class="muted">(${hint})</span></h2>
    <div class="charts">${charts}</div>`;
}
