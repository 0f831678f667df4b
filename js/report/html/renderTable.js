import {markup} from './markup';

// A table beside another cannot break across pages, so a long one takes the full width.
const MAX_NARROW_ROW_COUNT = 14;

export function renderSpan(span) {
  return span.strongText === undefined ? span : markup`<b>${span.strongText}</b>`;
}

export function renderTableHead(columns) {
  return markup`<thead><tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr></thead>`;
}

export function renderTableBody(rows) {
  const renderRow = (row) => markup`<tr>${row.map((cell) => markup`<td>${renderSpan(cell)}</td>`)}</tr>`;
  return markup`<tbody>${rows.map(renderRow)}</tbody>`;
}

export function renderTable({title, columns, rows, note, isWide}) {
  return markup`<section class="${(isWide || rows.length > MAX_NARROW_ROW_COUNT) && 'wide'}">
    <h2>${title}</h2>
    <table>${renderTableHead(columns)}${renderTableBody(rows)}</table>
    ${note && markup`<p class="note">${note}</p>`}
  </section>`;
}
