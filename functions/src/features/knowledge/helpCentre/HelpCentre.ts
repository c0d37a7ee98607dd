import type {Response} from 'express';
import {html, raw} from 'hono/html';
import type {Channel} from '@domain/channels/records';
import {chatPageUrl, widgetUrl} from '@domain/channels/webchat';
import {groupBy} from '@domain/kernel/lists';
import {articleUrl} from '@domain/knowledge/knowledgeBase';
import {markdown, summariseArticle} from '@domain/knowledge/markdown';
import {knowledgeLimits, type Article} from '@domain/knowledge/records';
import {formatsOf} from '@domain/workspace/formats';
import {sendNotFound, sendPage, type Markup} from '@server/core/http/publicPage';
import type {Scope} from '@server/core/store/Unit';
import type {Library} from '../Library';
import {styles} from './styles';
import {wording} from './wording';

/** Short, because a cached page still shows an article that has since been made internal. */
const publicForSeconds = 60;
const shownPerCategory = 5;

/** Answers one request for a page of a workspace's help centre. */
export class HelpCentre {
  private readonly url: string;
  private readonly words: typeof wording.en;

  constructor(
    private readonly response: Response,
    private readonly scope: Scope,
    private readonly library: Library,
    private readonly chat: Channel | undefined,
  ) {
    this.url = library.centreUrl;
    this.words = wording[scope.workspace.language];
  }

  showHome() {
    const {question, seeAll, noArticles, name} = this.words;
    const sections = [...this.categories()].map(
      ([category, articles]) =>
        html`<section class="card list">
          <h2>${this.nameOf(category)}</h2>
          ${this.links(articles.slice(0, shownPerCategory))}
          ${articles.length > shownPerCategory && html`<a class="more" href="${this.categoryUrl(category)}">${seeAll} (${articles.length})</a>`}
        </section>`,
    );
    return this.send(
      name,
      html`<h1>${question}</h1>
        ${this.searchForm()}${sections.length > 0 ? sections : html`<p class="card quiet">${noArticles}</p>`}`,
    );
  }

  async showResults(question: string) {
    if (!question) {
      return this.showHome();
    }
    const {results, noResults, search} = this.words;
    const found = await this.library.search(question);
    return this.send(
      search,
      html`${this.trail()}${this.searchForm(question)}
        <h1>${results} “${question}”</h1>
        ${found.length > 0 ? html`<div class="card list">${this.links(found)}</div>` : html`<p class="card quiet">${noResults}</p>`}`,
      html`<meta name="robots" content="noindex" />`,
    );
  }

  showCategory(category: string) {
    const articles = this.categories().get(category);
    const name = this.nameOf(category);
    return articles
      ? this.send(
          name,
          html`${this.trail()}
            <h1>${name}</h1>
            <div class="card list">${this.links(articles)}</div>`,
        )
      : sendNotFound(this.response);
  }

  showArticle(articleId: string) {
    const article = this.library.publicArticles.find(({id}) => id === articleId);
    if (!article) {
      return sendNotFound(this.response);
    }
    const {title, body, category, updatedAt} = article;
    return this.send(
      title,
      html`${this.trail(category)}
        <h1>${title}</h1>
        <article class="card">${raw(markdown.render(body))}</article>
        <p class="quiet">
          ${this.words.updated} ${formatsOf(this.scope.workspace).date(updatedAt)}
        </p>`,
      html`<meta name="description" content="${summariseArticle(article).excerpt}" /><link
          rel="canonical"
          href="${articleUrl(this.url, article)}" />`,
    );
  }

  async showSitemap() {
    const entries = this.library.publicArticles.map(
      article =>
        html`<url
          ><loc>${articleUrl(this.url, article)}</loc
          ><lastmod>${new Date(article.updatedAt).toISOString()}</lastmod></url
        >`,
    );
    const sitemap = await html`<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9"
      ><url><loc>${this.url}</loc></url
      >${entries}</urlset
    >`;
    this.response
      .set('Cache-Control', `public, max-age=${publicForSeconds}`)
      .type('xml')
      .send(`<?xml version="1.0" encoding="UTF-8"?>${sitemap}`);
  }

  /** In alphabetical order, with the articles that have no category last. */
  private categories() {
    const {compare} = new Intl.Collator(this.scope.workspace.language, {numeric: true});
    const sorted = this.library.publicArticles.sort(
      (a, b) =>
        Number(!a.category) - Number(!b.category) ||
        compare(a.category, b.category) ||
        compare(a.title, b.title),
    );
    return groupBy(sorted, ({category}) => category);
  }

  private nameOf(category: string) {
    return category || this.words.uncategorised;
  }

  private categoryUrl(name: string) {
    return `${this.url}/category?${new URLSearchParams({name})}`;
  }

  private links(articles: Article[]) {
    return html`<ul>
      ${articles.map(
        article =>
          html`<li>
            <a href="${articleUrl(this.url, article)}"
              >${article.title} <span class="quiet">${summariseArticle(article).excerpt}</span></a
            >
          </li>`,
      )}
    </ul>`;
  }

  private searchForm(question = '') {
    const {search, placeholder} = this.words;
    return html`<form role="search" action="${this.url}/search">
      <input
        type="search"
        name="q"
        value="${question}"
        aria-label="${search}"
        placeholder="${placeholder}"
        maxlength="${knowledgeLimits.question}"
        required />
      <button>${search}</button>
    </form>`;
  }

  private trail(category = '') {
    return html`<nav class="quiet">
      <a href="${this.url}">${this.words.name}</a
      >${category && html` › <a href="${this.categoryUrl(category)}">${category}</a>`}
    </nav>`;
  }

  private send(title: string, content: Markup, head?: Markup) {
    const {workspace, services} = this.scope;
    const chatUrl =
      this.chat && chatPageUrl(services.publicUrl, workspace.id, this.chat.externalId);
    return sendPage(this.response, this.scope, {
      title: `${title} · ${workspace.name}`,
      homeUrl: this.url,
      publicForSeconds,
      head: html`${styles}${head}<link rel="sitemap" href="${this.url}/sitemap.xml" />`,
      body: html`${content}${
        chatUrl &&
        html`<p class="quiet">
            ${this.words.stillStuck} <a href="${chatUrl}">${this.words.chat}</a>
          </p>
          <script async src="${widgetUrl(chatUrl)}"></script>`
      }`,
    });
  }
}
