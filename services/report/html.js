import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(value ?? '');
}

/** A template tag that escapes every value except other `markup` results. Read `.text`. */
export function markup(strings, ...values) {
  return new Markup(
    strings.reduce((text, string, index) => text + renderValue(values[index - 1]) + string),
  );
}
