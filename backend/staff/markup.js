class Markup {
  constructor(text) {
    this.text = text;
  }
}

function rendered(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(rendered).join('');
  return value == null || value === false
    ? ''
    : String(value).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they are templates themselves. Null and false leave nothing. */
export const html = (strings, ...values) => new Markup(String.raw({ raw: strings }, ...values.map(rendered)));
