import {mapInChunks} from '../../storage/mapInChunks';
import {describeAppendixDay} from '../content/appendix';
import {emphasizeText} from '../content/spans';
import {markup} from './markup';
import {renderTableBody, renderTableHead} from './renderTable';

const COLUMN_NAMES = ['date', 'entry', 'details', 'estimate'];

function renderDay(day, localization) {
  const {title, rows} = describeAppendixDay(day, localization);
  return renderTableBody(rows.map((row, index) => [index === 0 ? emphasizeText(title) : '', ...row]));
}

export async function renderAppendix(appendixDays, localization) {
  const {t} = localization;
  const bodies = await mapInChunks(appendixDays, (day) => renderDay(day, localization));
  return markup`<section class="appendix">
    <h2>${t('report.appendix')}</h2>
    <table>${renderTableHead(COLUMN_NAMES.map((name) => t(`report.appendixColumns.${name}`)))}${bodies}</table>
  </section>`;
}
