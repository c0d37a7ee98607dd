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

const excerptLength = 160;

export function summaryOf({body, ...article}: Article): ArticleSummary {
  const opening = plainTextOf(body.slice(0, 4 * excerptLength)).replace(/\s+/g, ' ');
  return {
    ...article,
    excerpt:
      opening.length > excerptLength
        ? `${opening.slice(0, excerptLength).replace(/\s\S*$/, '')}…`
        : opening,
  };
}
