import escapeHtml from 'escape-html';

/** Markup that `html` has already escaped. */
class Markup {
  constructor(text) {
    this.text = text;
  }
}

function toMarkupText(value) {
  if (Array.isArray(value)) return value.map(toMarkupText).join('');
  return value instanceof Markup ? value.text : escapeHtml(value ?? '');
}

/**
 * A template tag that escapes every value, except the result of another `html`.
 *
 * @param {TemplateStringsArray} strings
 * @param {...unknown} values Null and undefined give no text, and an array is concatenated.
 * @returns {Markup}
 */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(toMarkupText)));
}

const STYLE = `
  :root { color-scheme: light dark; }
  body { margin: 0; background: light-dark(#F6F7F9, #14161B); color: light-dark(#14161B, #FFF);
    font: 16px/1.5 Inter, system-ui, sans-serif; }
  main { max-width: 480px; margin: 0 auto; padding: 32px 20px 64px; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 800; }
  h1 { margin: 40px 0 12px; font-size: 34px; font-weight: 800; line-height: 1.1; letter-spacing: -1px; }
  h2 { margin: 28px 0 4px; font-size: 20px; font-weight: 800; }
  p, ul { margin: 0 0 16px; color: light-dark(#5B6270, #A6ADBB); }
  a { color: light-dark(#2350E8, #9DB4FF); }
  label { display: block; margin-bottom: 6px; font-weight: 700; }
  input, button, .button { display: block; box-sizing: border-box; width: 100%; padding: 15px 16px;
    margin-bottom: 16px; font: inherit; }
  input { border: 1.5px solid light-dark(#C3CAD6, #5B6270); border-radius: 14px;
    background: light-dark(#FFF, #22262F); }
  button, .button { border: 0; border-radius: 99px; background: #2350E8; color: #FFF;
    font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
  .card { margin-bottom: 16px; padding: 20px; border-radius: 20px; background: light-dark(#FFF, #22262F); }
  .error { color: light-dark(#C9302C, #F08A8A); font-weight: 600; }
`;

/**
 * @param {{ title: string, body: Markup }} page `title` is also the heading.
 * @returns {string} A whole document in the app's look.
 */
export function renderPage({ title, body }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Peakward</title>
        <style>
          ${new Markup(STYLE)}
        </style>
      </head>
      <body>
        <main>
          <header>
            <svg width="36" height="36" viewBox="0 0 1024 1024" aria-hidden="true">
              <rect width="1024" height="1024" rx="240" fill="#2350E8" />
              <path
                d="M196 716 372 520l104 100 220-312 132 196"
                fill="none"
                stroke="#FFF"
                stroke-width="84"
                stroke-linecap="round"
                stroke-linejoin="round"
              />
            </svg>
            Peakward
          </header>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.text;
}
