// A span is a piece of report text: a string, or `{strongText}` for bold. A table cell is one span; a paragraph, a list.

export const FLAG_SYMBOL = '▲';

export function emphasizeText(strongText) {
  return {strongText};
}

export function getSpanText(span) {
  return span.strongText ?? span;
}
