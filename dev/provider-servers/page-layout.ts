import { html, raw } from 'hono/html';

export type Html = ReturnType<typeof html>;

const STYLES = `
  :root { color-scheme: light dark; --line: #8884; font: 15px/1.5 system-ui, sans-serif; }
  body { margin: 0 auto; max-width: 76rem; padding: 1.5rem; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  h2 { font-size: 1.05rem; margin: 0 0 0.5rem; }
  section { border: 1px solid var(--line); border-radius: 0.75rem; margin: 1rem 0; overflow-x: auto; padding: 1rem; }
  form, nav { align-items: center; display: flex; flex-wrap: wrap; gap: 0.5rem 0.75rem; margin: 0.5rem 0; }
  input, select, button { border: 1px solid var(--line); border-radius: 0.5rem; box-sizing: border-box; font: inherit; min-height: 2.75rem; padding: 0.5rem 0.75rem; }
  button { cursor: pointer; }
  button.primary { background: #1a56c4; color: white; }
  table { border-collapse: collapse; }
  th { font-weight: normal; opacity: 0.7; padding: 0 0.5rem; }
  td { border: 1px solid var(--line); padding: 0; }
  td form { margin: 0; }
  td input { background: none; border: 0; border-radius: 0; min-height: 0; width: 11rem; }
  .consent { margin: 2rem auto; max-width: 24rem; overflow-wrap: anywhere; }
  .consent label, .consent input { width: 100%; }
  .consent button { flex: 1; }
`;

/** The `html` tag escapes every interpolated string. */
export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        ${content}
      </body>
    </html>`;
}
