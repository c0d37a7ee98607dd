import {useSlot} from '@core/features/AppFeature';
import {useMoreText} from '../locales';

const menuSections = ['sell', 'serve', 'insight', 'admin', 'account'] as const;
export type MenuSection = (typeof menuSections)[number];

/** The sections that have something this member may open. */
export function useMenu() {
  const t = useMoreText();
  const menu = useSlot('menu');
  return menuSections
    .map(name => ({
      name,
      title: t(`section.${name}`),
      entries: menu.filter(entry => entry.section === name),
    }))
    .filter(({entries}) => entries.length > 0);
}
