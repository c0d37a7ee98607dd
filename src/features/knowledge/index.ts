import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {knowledgeText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Knowledge: undefined;
    NewArticle: undefined;
    Article: {articleId: string};
    EditArticle: {articleId: string};
  }
}

const [view, edit] = ['knowledge.view', 'knowledge.edit'] as const;

export const knowledgeFeature: AppFeature = {
  screens: {
    Knowledge: {
      component: deferred(async () => (await import('./screens/KnowledgeScreen')).KnowledgeScreen),
      path: 'knowledge',
      permission: view,
    },
    NewArticle: {
      component: deferred(async () => (await import('./screens/ArticleEditor')).NewArticleScreen),
      path: 'knowledge/new',
      permission: edit,
    },
    Article: {
      component: deferred(async () => (await import('./screens/ArticleScreen')).ArticleScreen),
      path: 'knowledge/:articleId',
      permission: view,
    },
    EditArticle: {
      component: deferred(async () => (await import('./screens/ArticleEditor')).EditArticleScreen),
      path: 'knowledge/:articleId/edit',
      permission: edit,
    },
  },
  slots: {
    menu: [
      {
        section: 'serve',
        screen: 'Knowledge',
        icon: 'book-open',
        label: () => knowledgeText('title'),
        permission: view,
      },
    ],
    composerTools: [
      {
        icon: 'book-open',
        label: () => knowledgeText('helpArticle'),
        permission: view,
        onlyInsertsText: true,
        Sheet: deferred(async () => (await import('./components/ArticlePicker')).ArticlePicker),
      },
    ],
  },
};
