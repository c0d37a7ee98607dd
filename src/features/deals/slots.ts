import type {ComponentType} from 'react';
import type {Guarded} from '@core/features/AppFeature';
import type {Deal} from '@domain/deals/records';

declare module '@core/features/AppFeature' {
  interface Slots {
    /** A part of a deal's screen, under its items. */
    dealSections: Guarded & {name: string; Section: ComponentType<{deal: Deal}>};
  }
}
