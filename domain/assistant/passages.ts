import {wordsOf} from '../search/searchKeys';

const passagesKept = 4;
const openingsOf = (text: string) => new Set(wordsOf(text).map(word => word.slice(0, 5)));

/** A short article whole; of a long one, the passages that share most with the question. */
export function passagesAbout(question: string, body: string): string {
  const asked = [...openingsOf(question)];
  return (body.match(/[^]{1,1200}(?:\n|\. |$)|[^]{1,1200}(?:\s|$)|[^]{1,1200}/g) ?? [])
    .map((text, place) => {
      const openings = openingsOf(text);
      return {text, place, shared: asked.filter(opening => openings.has(opening)).length};
    })
    .sort((a, b) => b.shared - a.shared)
    .slice(0, passagesKept)
    .sort((a, b) => a.place - b.place)
    .map(({text}) => text)
    .join('');
}
