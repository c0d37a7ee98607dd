import {html} from 'hono/html';
import {palettes} from '@domain/brand/palettes';
import {splitByUrls} from '@domain/text/splitByUrls';

interface Link {
  label: string;
  url: string;
}

interface MailParts {
  business: string;
  /** Plain text. A blank line starts a paragraph. */
  text: string;
  action?: Link;
  /** Small print, such as a way to unsubscribe. */
  footer?: Link;
}

const {page, card, text: ink, secondary, primary, onFill} = palettes.light;

// Mail programs ignore stylesheets.
const styles = {
  page: `margin:0;padding:24px 12px;background:${page};color:${ink};font:16px/1.5 Helvetica,Arial,sans-serif`,
  card: `max-width:520px;margin:auto;padding:24px;background:${card};border-radius:16px`,
  button: `display:inline-block;padding:12px 24px;border-radius:24px;background:${primary};color:${onFill};font-weight:bold;text-decoration:none`,
  footer: `display:block;padding:16px;color:${secondary};font-size:13px;text-align:center`,
};

const renderLine = (line: string) =>
  splitByUrls(line).map(({text, isUrl}) => (isUrl ? html`<a href="${text}">${text}</a>` : text));

const renderParagraph = (paragraph: string) =>
  html`<p>
    ${paragraph.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${renderLine(line)}`)}
  </p>`;

/** The same words as text and as HTML. Whatever users typed stays text in both. */
export function mailBody({business, text, action, footer}: MailParts): {
  text: string;
  html: string;
} {
  const links = [action, footer].flatMap(link => (link ? `${link.label}: ${link.url}` : []));
  const markup = html`<body style="${styles.page}">
    <div style="${styles.card}">
      <strong>${business}</strong
      >${text.split(/\n{2,}/).map(renderParagraph)}${action && html`<a href="${action.url}" style="${styles.button}">${action.label}</a>`}
    </div>
    ${footer && html`<a href="${footer.url}" style="${styles.footer}">${footer.label}</a>`}
  </body>`;
  return {text: [text, ...links].join('\n\n'), html: String(markup)};
}
