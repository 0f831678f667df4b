import {LIGHT_COLORS} from '../../theme/tokens';
import {markup} from './markup';

const {text, mutedText, border, primary, bands} = LIGHT_COLORS;

/** The width of A4 inside the page margins, in CSS pixels. */
export const CONTENT_WIDTH = 696;
export const CHART_GAP = 20;

// Printing starts when the page has loaded, before a web font would be ready, so the report uses system fonts.
export const STYLESHEET = markup`
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: 12.5px; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
html.medium { font-size: 11.25px; }
html.compact { font-size: 10.5px; }
body { font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; line-height: 1.35; color: ${text}; background: #fff; }
header { display: flex; align-items: center; gap: 12px; padding-bottom: 1rem; border-bottom: 2px solid ${primary}; }
header svg { flex: none; }
h1 { font-size: 1.8rem; line-height: 1.2; letter-spacing: -0.01em; }
h2 { margin: 1.25rem 0 0.3rem; font-size: 1.08rem; break-after: avoid; }
h2 span { font-size: 1rem; font-weight: 400; }
p, .patient { white-space: pre-wrap; overflow-wrap: anywhere; }
.muted, .note, footer { color: ${mutedText}; }
.title { flex: 1; }
.patients { width: 190px; }
.patient { display: flex; gap: 6px; margin: 0.4rem 0; }
.patient span { flex: none; }
.patient b { flex: 1; min-width: 0; }
.patient b:empty { border-bottom: 1px solid ${mutedText}; }
.figures { display: flex; gap: 12px; margin-top: 1.1rem; }
.figures > div { flex: 0 1 25%; }
.figures b { font-size: 2rem; line-height: 1.25; }
.flag { margin-top: 0.9rem; padding: 0.7rem 1rem; border: 1.5px solid ${text}; border-radius: 8px; break-inside: avoid; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 0.38rem 0.6rem 0.38rem 0; text-align: left; }
.compact th, .compact td { padding-block: 0.14rem; }
th { border-bottom: 1px solid ${text}; color: ${mutedText}; font-size: 0.86rem; font-weight: 600; vertical-align: bottom; }
td { border-bottom: 1px solid ${border}; vertical-align: top; }
td + td { white-space: nowrap; }
th:last-child, td:last-child { padding-right: 0; }
.note { margin-top: 0.4rem; font-size: 0.88rem; }
.charts { margin: -0.4rem -${CHART_GAP}px 0 0; }
figure { display: inline-block; margin: 0.6rem ${CHART_GAP}px 0 0; vertical-align: bottom; break-inside: avoid; }
figcaption { border-bottom: 1px solid ${border}; font-weight: 600; }
figure svg { display: block; font-size: 10.5px; text-anchor: middle; overflow: visible; }
.bar { fill: ${bands.at(-1)}; }
.value { fill: ${text}; font-weight: 700; }
.day { fill: ${mutedText}; }
.tables { margin-right: -24px; }
.tables section { display: inline-block; width: 50%; padding-right: 24px; vertical-align: top; break-inside: avoid; }
.tables section.wide { display: block; width: 100%; }
.compact h2, .compact footer { margin-top: 0.9rem; }
.compact .text { display: flex; margin-top: 0.7rem; }
.compact .text h2 { flex: none; width: 150px; margin: 0; font-size: 1rem; }
footer { margin-top: 1.5rem; padding-top: 0.6rem; border-top: 1px solid ${border}; font-size: 0.86rem; break-inside: avoid; break-before: avoid; }
.appendix { break-before: page; }
.appendix table { font-size: 11px; }
.appendix td { padding-block: 2px; }
.appendix tbody { break-inside: avoid; }
`;
