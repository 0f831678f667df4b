import escapeHtml from 'escape-html';

class Markup {
  constructor(html) {
    this.html = html;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.html;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** A template tag that escapes every value, except the result of another `markup` template. */
export function markup(literals, ...values) {
  return new Markup(literals.reduce((html, literal, index) => html + renderValue(values[index - 1]) + literal));
}
