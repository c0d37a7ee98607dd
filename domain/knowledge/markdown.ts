/** The one reading of an article's Markdown, for the app, the help centre and search. */
import MarkdownIt from 'markdown-it';
import type {ArticleSummary} from './commands';
import type {Article} from './records';

// HTML stays text. Images are off, because a reader's browser would fetch them from a third party.
export const markdown = new MarkdownIt({html: false, linkify: true, breaks: true}).disable('image');
markdown.validateLink = url => /^(https?:\/\/|mailto:|tel:)/i.test(url);

export type MarkdownToken = ReturnType<typeof markdown.parse>[number];

const textOf = ({type, content, children}: MarkdownToken): string =>
  children?.map(textOf).join('') ?? (type.endsWith('break') ? '\n' : content);

/** A line for each block, without markup or link addresses. */
export const plainTextOf = (body: string) =>
  markdown.parse(body, {}).map(textOf).filter(Boolean).join('\n');

const maxExcerptLength = 160;

/** Omits headings and tables, which do not read as sentences, unless `body` has nothing else. */
function getProseText(body: string): string {
  const tokens = markdown.parse(body, {});
  const paragraphs = tokens.filter((_, index) => tokens[index - 1]?.type === 'paragraph_open');
  return paragraphs.length > 0 ? paragraphs.map(textOf).join(' ') : plainTextOf(body);
}

export function summariseArticle({body, ...article}: Article): ArticleSummary {
  const text = getProseText(body.slice(0, 4 * maxExcerptLength)).replace(/\s+/g, ' ');
  return {
    ...article,
    excerpt:
      text.length > maxExcerptLength
        ? `${text.slice(0, maxExcerptLength).replace(/\s\S*$/, '')}…`
        : text,
  };
}
