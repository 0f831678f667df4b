import {splitIntoChunks} from '../../domain/collections';
import {yieldToEventLoop} from '../../storage/yieldToEventLoop';
import {describeAppendixDay} from '../content/appendix';
import {emphasizeText} from '../content/spans';
import {markup} from './markup';
import {renderTableBody, renderTableHead} from './renderTable';

const COLUMN_NAMES = ['date', 'entry', 'details', 'estimate'];
const DAYS_PER_TASK = 10;

function renderDay(day, localization) {
  const {title, rows} = describeAppendixDay(day, localization);
  return renderTableBody(rows.map((row, index) => [index === 0 ? emphasizeText(title) : '', ...row]));
}

/** An appendix can list thousands of entries, so it yields to the event loop between groups of days. */
export async function renderAppendix(appendixDays, localization) {
  const {t} = localization;
  const bodies = [];
  for (const days of splitIntoChunks(appendixDays, DAYS_PER_TASK)) {
    await yieldToEventLoop();
    bodies.push(days.map((day) => renderDay(day, localization)));
  }
  return markup`<section class="appendix">
    <h2>${t('report.appendix')}</h2>
    <table>${renderTableHead(COLUMN_NAMES.map((name) => t(`report.appendixColumns.${name}`)))}${bodies}</table>
  </section>`;
}
