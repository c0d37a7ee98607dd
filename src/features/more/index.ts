import type {AppFeature, Labelled} from '@core/features/AppFeature';
import type {PlainScreenName} from '@core/features/screens';
import type {MenuSection} from './hooks/useMenu';
import {moreText} from './locales';
import {MoreScreen} from './screens/MoreScreen';

declare module '@core/features/screens' {
  interface TabParams {
    More: undefined;
  }
}

declare module '@core/features/AppFeature' {
  interface Slots {
    /** A row of the More tab and the portal's sidebar. */
    menu: Labelled & {section: MenuSection; screen: PlainScreenName};
  }
}

export const moreFeature: AppFeature = {
  tabs: {More: {component: MoreScreen, path: 'more', icon: 'grid', label: () => moreText('title')}},
};
