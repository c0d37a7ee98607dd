import {setImmediate} from 'node:timers/promises';
import {LRUCache} from 'lru-cache';
import type {Language} from '@domain/kernel/fields';
import type {ArticleIndex} from '@domain/knowledge/articleIndex';
import {articleUrl, helpCentreUrl} from '@domain/knowledge/knowledgeBase';
import {plainTextOf} from '@domain/knowledge/markdown';
import {
  knowledgeBaseId,
  knowledgeLimits,
  type Article,
  type KnowledgeBase,
} from '@domain/knowledge/records';
import {inTurn} from '@server/core/store/conflicts';
import type {Scope} from '@server/core/store/Unit';

const searchable = ({id, title, body}: Article) => ({id, title, body: plainTextOf(body)});
const isPublic = (article: Article | undefined) => article?.visibility === 'public';

/** A workspace's articles in this instance's memory. The index is built by the first search. */
export class Library {
  private readonly articles = new Map<string, Article>();
  private index?: ArticleIndex;
  private version = 0;

  constructor(
    readonly centreUrl: string,
    private readonly language: Language,
  ) {}

  get publicArticles(): Article[] {
    return [...this.articles.values()].filter(isPublic);
  }

  async search(question: string, {includesInternal = false, most = 20} = {}): Promise<Article[]> {
    const index = await this.inTurn(async () => (this.index ??= await this.buildIndex()));
    return index
      .search(question, id => includesInternal || isPublic(this.articles.get(id)))
      .slice(0, most)
      .flatMap(({id}) => this.articles.get(id) ?? []);
  }

  catchUp(scope: Scope, base: KnowledgeBase): Promise<void> {
    return this.inTurn(() => this.readChanges(scope, base));
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return inTurn(this.centreUrl, work);
  }

  /** A large library takes seconds, so other requests get their turn between articles. */
  private async buildIndex(): Promise<ArticleIndex> {
    const {indexArticles} = await import('@domain/knowledge/articleIndex');
    const index = indexArticles([], this.language);
    for (const article of this.articles.values()) {
      index.put(searchable(article));
      await setImmediate();
    }
    return index;
  }

  /** Reads only the articles that changed, unless it has fallen further behind than the record goes. */
  private async readChanges({batch}: Scope, {version, changedIds}: KnowledgeBase): Promise<void> {
    const missed = version - this.version;
    if (missed <= 0) {
      return;
    }
    const ids = missed <= changedIds.length ? changedIds.slice(-missed) : null;
    const current = await batch(({store}) =>
      ids ? store.articles.getMany(ids) : store.articles.find(),
    );
    if (!ids) {
      this.articles.clear();
      this.index = undefined;
    }
    for (const id of ids ?? []) {
      this.articles.delete(id);
      this.index?.remove(id);
    }
    for (const article of current) {
      this.articles.set(article.id, article);
      this.index?.put(searchable(article));
    }
    this.version = version;
  }
}

/** Sized in characters of article text. */
const libraries = new LRUCache<string, Library>({
  max: 200,
  maxSize: knowledgeLimits.characters + 1,
});

/** Up to date for one document read, so an article made internal is gone at once. Null without articles. */
export async function libraryOf(scope: Scope): Promise<Library | null> {
  const {
    workspace: {id, language},
    services,
    batch,
  } = scope;
  const base = await batch(({store}) => store.knowledgeBases.get(knowledgeBaseId));
  if (!base) {
    return null;
  }
  const key = `${id}/${language}`;
  const library =
    libraries.get(key) ?? new Library(helpCentreUrl(services.publicUrl, base), language);
  // Setting the same value again would keep its old size.
  libraries.delete(key);
  libraries.set(key, library, {size: base.characters + 1});
  await library.catchUp(scope, base);
  return library;
}

/** The public articles that best answer a customer's question, each with its address. */
export async function searchPublicArticles(
  scope: Scope,
  question: string,
  most = 3,
): Promise<(Article & {url: string})[]> {
  const library = await libraryOf(scope);
  return library
    ? (await library.search(question, {most})).map(article => ({
        ...article,
        url: articleUrl(library.centreUrl, article),
      }))
    : [];
}
