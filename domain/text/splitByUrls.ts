/** Trailing punctuation belongs to the sentence, not to the URL. */
const urlPattern = /(https?:\/\/\S*[^\s.,;:!?)])/;

/** Splits `text` into plain segments and HTTP(S) URLs, in order. */
export const splitByUrls = (text: string) =>
  text.split(urlPattern).map((segment, index) => ({text: segment, isUrl: index % 2 === 1}));
