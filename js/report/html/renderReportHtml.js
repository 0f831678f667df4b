import {mapInChunks} from '../../storage/mapInChunks';
import {
  DROP_HEIGHT,
  DROP_OUTLINE,
  DROP_SCALE,
  DROP_WIDTH,
  getDropFillPath,
  LOGO_FILL_FRACTION,
} from '../../theme/dropShape';
import {ARTWORK_COLORS} from '../../theme/tokens';
import {describePeriod} from '../content/periodTable';
import {describeReport} from '../content/reportContent';
import {FLAG_SYMBOL} from '../content/spans';
import {selectDensity} from './density';
import {markup} from './markup';
import {renderAppendix} from './renderAppendix';
import {renderCharts} from './renderCharts';
import {renderSpan, renderTable} from './renderTable';
import {STYLESHEET} from './stylesheet';

const LOGO = markup`<svg width="33" height="44" viewBox="0 0 ${DROP_WIDTH} ${DROP_HEIGHT}">
  <clipPath id="drop"><path d="${DROP_OUTLINE}"/></clipPath>
  <path d="${DROP_OUTLINE}" fill="${ARTWORK_COLORS.logo}"/>
  <path d="${getDropFillPath(LOGO_FILL_FRACTION)}" fill="${ARTWORK_COLORS.logoFill}" clip-path="url(#drop)"/>
  <path d="${DROP_SCALE}" stroke="${ARTWORK_COLORS.white}" stroke-width="4" stroke-linecap="round"/>
</svg>`;

function renderHeader({title, subtitle, patientFields}) {
  const fields = patientFields.map(
    ({label, value}) => markup`<div class="patient"><span class="muted">${label}</span><b>${value}</b></div>`,
  );
  return markup`<header>
    ${LOGO}
    <div class="title"><h1>${title}</h1><p class="muted">${subtitle}</p></div>
    <div class="patients">${fields}</div>
  </header>`;
}

function renderFigure({label, value, unit}) {
  return markup`<div><p class="muted">${label}</p><b>${value}</b> ${unit}</div>`;
}

function renderFlag({title, text}) {
  return markup`<div class="flag"><b>${FLAG_SYMBOL} ${title}</b><p>${text}</p></div>`;
}

function renderSection({title, paragraphs}) {
  return markup`<section class="text">
    <h2>${title}</h2>
    <div>${paragraphs.map((spans) => markup`<p>${spans.map(renderSpan)}</p>`)}</div>
  </section>`;
}

/** Resolves to a complete HTML document for A4 paper. It loads nothing and runs no script. */
export async function renderReportHtml(model, localization) {
  const periodDescriptions = await mapInChunks(model.periods, (period) => describePeriod(period, model, localization));
  const content = describeReport(model, localization, periodDescriptions);
  const density = selectDensity(content);
  const charts = await renderCharts(content.charts, density);
  const appendix = model.appendixDays.length > 0 && (await renderAppendix(model.appendixDays, localization));
  return markup`<!DOCTYPE html>
<html lang="${localization.language}" class="${density}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${content.title}</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  ${renderHeader(content)}
  <div class="figures">${content.figures.map(renderFigure)}</div>
  ${content.flag && renderFlag(content.flag)}
  ${renderTable(content.periodTable)}
  ${charts}
  <div class="tables">${content.tables.map(renderTable)}</div>
  ${content.sections.map(renderSection)}
  <footer><b>${content.method.title}.</b> ${content.method.text}</footer>
  ${appendix}
</body>
</html>`.html;
}
