import {clausesOf, productWords, quantityIn, tokensOf} from '@domain/selling/orderText';
import type {Skills} from './Skill';

export const sellingSkills: Skills = {
  /** Takes each clause with a quantity and some other word for a product. */
  order_lines({messages}) {
    const clauses = clausesOf(messages.at(-1)?.content ?? '').map(said => ({
      said,
      product: tokensOf(said)
        .filter(token => productWords(token).length > 0)
        .join(' '),
      qty: quantityIn(said.replace(/\S*[a-z]-\S+/gi, '')),
    }));
    return {answer: {items: clauses.filter(({product, qty}) => product && qty)}};
  },
};
