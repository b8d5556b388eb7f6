import { html, type SafeHtml } from '../../formatters/html';

/** The app's look. The colors are those of theme/themes.ts, which the server may not import. */
const STYLES: SafeHtml = {
  markup: `
:root {
  color-scheme: dark light;
  --background: #000000; --surface: #222222; --textPrimary: #FFFFFF; --textSecondary: #8A8A8A;
  --accent: #5F9EA0; --accentTint: #5F9EA033; --income: #339E2F; --danger: #DD6455; --border: #808080;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #FFFFFF; --surface: #DDDDDD; --textPrimary: #000000; --textSecondary: #616161;
    --accent: #2A6A6D; --accentTint: #2A6A6D26; --income: #037102; --danger: #800000; --border: #7C7C7C;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--textPrimary);
  font: 1.25rem/1.3 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { background: var(--surface); padding: 16px; text-align: center; }
header p { color: var(--accent); font-size: 1rem; font-weight: 500; }
h1 { font-size: 1.875rem; font-weight: 400; }
main { max-width: 480px; margin: auto; padding: 16px 16px 32px; }
h2 { margin-top: 16px; font-size: 1.5rem; font-weight: 500; }
ul { display: grid; gap: 8px; padding-left: 24px; }
main, dl, form.fields { display: grid; gap: 16px; }
dt, .caption { color: var(--textSecondary); font-size: 1rem; }
dd { font-weight: 500; }
form { display: flex; flex-wrap: wrap; gap: 8px; }
label { color: var(--textSecondary); font-size: 1rem; text-transform: uppercase; }
input {
  width: 100%; min-height: 48px; margin-top: 4px; padding: 8px 12px; border: 1px solid var(--border);
  border-radius: 0; background: none; color: var(--textPrimary); font: 1.25rem system-ui, sans-serif;
}
button {
  flex: 1 1 136px; min-height: 48px; border: 2px solid var(--danger); border-radius: 4px;
  background: none; color: inherit; font: inherit; font-weight: 500; cursor: pointer;
}
button.primary { border-color: var(--accent); background: var(--accentTint); }
button:active, a:active { opacity: 0.6; }
a, summary { color: var(--accent); font-weight: 500; cursor: pointer; }
footer a, summary { padding: 12px 0; }
footer a { display: inline-block; }
footer { border-top: 1px solid var(--surface); }
.confirmation, .error { padding: 16px; border: 1px solid var(--income); font-weight: 500; }
.error { border-color: var(--danger); }
`,
};

export function renderPage(title: string, content: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Gigtill</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header>
          <p>Gigtill</p>
          <h1>${title}</h1>
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}

export function renderNoticePage(
  title: string,
  message: string,
  footer?: SafeHtml,
): string {
  return renderPage(
    title,
    html`<p>${message}</p>
      ${footer}`,
  );
}
