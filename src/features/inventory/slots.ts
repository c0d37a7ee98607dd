import type {ComponentType} from 'react';
import type {Guarded} from '@core/features/AppFeature';
import type {Variant} from '@domain/catalogue/records';

declare module '@core/features/AppFeature' {
  interface Slots {
    /** A part of the screen about one variant's stock. */
    stockSections: Guarded & {name: string; Section: ComponentType<{variant: Variant}>};
  }
}
