import type {Response} from 'express';
import {html, raw} from 'hono/html';
import {palettes} from '@domain/brand/palettes';
import type {Language} from '@domain/kernel/fields';
import type {Scope} from '../store/Unit';

/** Made by the `html` tag, which escapes every value that is not itself markup. */
export type Markup = ReturnType<typeof html>;

const variables = (palette: object) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

const styles = `
:root{color-scheme:light dark;${variables(palettes.light)}}
@media(prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}
*{box-sizing:border-box}
body{margin:0;font:16px/1.55 Inter,system-ui,sans-serif;color:var(--text);background:var(--page);overflow-wrap:anywhere}
header{background:var(--card);border-bottom:1px solid var(--divider)}
header>*,main{max-width:720px;margin:auto;padding:16px}
header>*{display:flex;align-items:center;gap:12px;font-size:18px;font-weight:700;color:inherit;text-decoration:none}
header img{height:36px;max-width:120px;object-fit:contain;border-radius:8px}
h1{font-size:26px;line-height:1.25;margin:8px 0 12px}h2{font-size:18px}
:where(main) a{color:var(--primary)}
.card{background:var(--card);border-radius:16px;padding:20px;margin:12px 0;box-shadow:0 1px 3px #00000014}
.card>:first-child{margin-top:0}.card>:last-child{margin-bottom:0}
.quiet{color:var(--secondary)}
.actions{display:flex;flex-wrap:wrap;gap:8px;margin-top:16px}
button,.button{display:inline-block;min-height:44px;padding:9px 22px;border:1px solid var(--primary);border-radius:24px;font:inherit;font-weight:600;color:var(--onFill);background:var(--primary);text-align:center;text-decoration:none;white-space:nowrap;cursor:pointer}
.outline{color:var(--text);background:var(--card);border-color:var(--outline)}
input,textarea{min-width:0;min-height:44px;padding:8px 14px;border:1px solid var(--outline);border-radius:8px;font:inherit;color:inherit;background:var(--field)}`;

interface Page {
  title: string;
  body: Markup;
  status?: number;
  /** More for the head, such as a description or the page's own styles. */
  head?: Markup;
  /** Where the business's name in the header leads. */
  homeUrl?: string;
  /** Pages are personal unless this is set: then they are indexed, and cached for this long. */
  publicForSeconds?: number;
}

async function send(
  response: Response,
  language: Language,
  brand: Markup | '',
  {title, body, head, status = 200, publicForSeconds}: Page,
) {
  const page = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${styles}</style>`)}${head}
      </head>
      <body>
        ${brand}
        <main>${body}</main>
      </body>
    </html>`;
  const caching = publicForSeconds
    ? {'Cache-Control': `public, max-age=${publicForSeconds}`}
    : {'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex'};
  response.status(status).set(caching).type('html').send(String(page));
}

/** Answers with a page for a business's customers, under its name and logo. It needs no script. */
export function sendPage(
  response: Response,
  {workspace, services}: Pick<Scope, 'workspace' | 'services'>,
  page: Page,
): Promise<void> {
  const {id, name, logoFileId, language} = workspace;
  const brand = html`${logoFileId && html`<img src="${services.publicUrl}/logos/${id}/${logoFileId}" alt="" />`}${name}`;
  return send(
    response,
    language,
    html`<header>
      ${page.homeUrl ? html`<a href="${page.homeUrl}">${brand}</a>` : html`<div>${brand}</div>`}
    </header>`,
    page,
  );
}

const notFound = {
  en: {title: 'This page is not available', hint: 'The link may have expired, or be incomplete.'},
  es: {
    title: 'Esta página no está disponible',
    hint: 'Puede que el enlace haya vencido o esté incompleto.',
  },
};

/** The one answer for a bad link, a hidden record and a deleted workspace alike. */
export function sendNotFound(response: Response): Promise<void> {
  const language = response.req.acceptsLanguages('en', 'es') === 'es' ? 'es' : 'en';
  const {title, hint} = notFound[language];
  return send(response, language, '', {
    status: 404,
    title,
    body: html`<div class="card">
      <h1>${title}</h1>
      <p class="quiet">${hint}</p>
    </div>`,
  });
}
