import {escapeText} from './escapeText.js';

function formatRow({date, os, appVersion}, content) {
  return escapeText(`${date}  ${os.padEnd(7)}  ${appVersion.padEnd(8)}  ${content}`);
}

function formatSection(title, lines) {
  const body = lines.length > 0 ? lines.join('\n') : 'None';
  return `${title}\n${body}`;
}

/** Formats the result of `readReport` for a terminal, one escaped line per row. */
export function formatReport({feedback, eventCounts}) {
  const feedbackLines = feedback.map((row) => formatRow(row, row.text));
  const eventLines = eventCounts.map((row) => formatRow(row, `${row.name.padEnd(14)}  ${row.eventCount}`));
  return `${formatSection('Feedback', feedbackLines)}\n\n${formatSection('Daily event counts', eventLines)}`;
}
