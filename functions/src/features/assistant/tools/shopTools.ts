import {z} from 'zod';
import {passagesAbout} from '@domain/assistant/passages';
import {toTeam} from '@domain/assistant/wording';
import {recordId} from '@domain/kernel/fields';
import {knowledgeLimits} from '@domain/knowledge/records';
import {mostPerLine} from '@domain/quotes/lines';
import {formatsOf} from '@domain/workspace/formats';
import {searchPublicArticles} from '../../knowledge/Library';
import {writeNote} from '../../notes/writeNote';
import {waitForStock} from '../../selling/backInStock';
import {searchCatalogue} from '../../selling/searchCatalogue';
import {defineTool} from './Tool';

const search = z.object({query: z.string().max(knowledgeLimits.question)});
const detail = z.string().max(200).nullable();
const longestDescription = 400;

/** An article's URL resolves by id alone, and is much shorter in a chat without its last segment. */
const removeTitleSlug = (articleUrl: string) => articleUrl.slice(0, articleUrl.lastIndexOf('/'));

export const shopTools = [
  defineTool({
    name: 'search_articles',
    description:
      'Searches the help articles: hours, delivery, payment, returns and the like. Search in the language of the business. Give an article’s url only when the customer asks for it, or when the answer is too long for one reply.',
    source: 'articles',
    input: search,
    read: async (scope, {query}) =>
      (await searchPublicArticles(scope, query)).map(({id, title, body, url}) => ({
        citation: {kind: 'article', id, label: title},
        facts: {title, text: passagesAbout(query, body), url: removeTitleSlug(url)},
      })),
  }),

  defineTool({
    name: 'search_catalogue',
    description:
      'Finds products by name or SKU, with their prices and the units available. Search in the language of the business.',
    source: 'catalogue',
    input: search,
    read: ({batch, workspace}, {query}) =>
      batch(async unit => {
        const {money} = formatsOf(workspace);
        const {offerings} = await searchCatalogue(unit, query);
        return Promise.all(
          offerings.map(async ({id, productId, name, sku, price, available}) => {
            const product = await unit.store.products.require(productId);
            return {
              citation: {kind: 'product' as const, id: productId, label: product.name},
              ids: {variantId: id},
              facts: {
                name,
                sku,
                description: product.description.slice(0, longestDescription),
                price: money(price),
                available: available ?? 'always',
              },
            };
          }),
        );
      }),
  }),

  defineTool({
    name: 'wait_for_stock',
    description:
      'Has the customer told when a sold-out variant is back. Only when they ask for that.',
    source: 'catalogue',
    input: z.object({variantId: recordId, qty: z.int().min(1).max(mostPerLine)}),
    async change(unit, wish, contactId) {
      const {name} = await waitForStock(unit, {...wish, contactId});
      const {productId} = await unit.store.variants.require(wish.variantId);
      return {
        citation: {kind: 'product', id: productId, label: name},
        facts: {name, status: 'waiting'},
      };
    },
  }),

  defineTool({
    name: 'record_lead',
    description:
      'Records for the team what the customer has said they need, can spend, and by when. Null for what they have not said.',
    input: z.object({need: detail, budget: detail, timing: detail}),
    async change(unit, told, contactId) {
      const contact = await unit.store.contacts.require(contactId);
      const labels = toTeam[unit.workspace.language].qualification;
      const news = (['need', 'budget', 'timing'] as const).filter(
        key => told[key] && told[key] !== contact.qualification?.[key],
      );
      if (news.length > 0) {
        unit.store.contacts.update(contact, {
          qualification: {
            ...contact.qualification,
            ...Object.fromEntries(news.map(key => [key, told[key]])),
          },
        });
        writeNote(unit, contactId, news.map(key => `${labels[key]}: ${told[key]}`).join('\n'));
      }
      return {facts: {status: 'recorded'}};
    },
  }),
];
