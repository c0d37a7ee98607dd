import type {AppFeature} from '@core/features/AppFeature';
import {accountFeature} from './account';
import {channelsFeature} from './channels';
import {inboxFeature} from './inbox';
import {moreFeature} from './more';
import {workspaceFeature} from './workspace';

/** In the order of their tabs and menu entries. */
export const features: readonly AppFeature[] = [
  accountFeature,
  workspaceFeature,
  inboxFeature,
  channelsFeature,
  moreFeature,
];
