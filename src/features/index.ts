import type {AppFeature} from '@core/features/AppFeature';
import {accountFeature} from './account';
import {agendaFeature} from './agenda';
import {assistantFeature} from './assistant';
import {auditFeature} from './audit';
import {campaignsFeature} from './campaigns';
import {catalogueFeature} from './catalogue';
import {channelsFeature} from './channels';
import {contactsFeature} from './contacts';
import {dealsFeature} from './deals';
import {emailDomainFeature} from './emailDomain';
import {inboxFeature} from './inbox';
import {inventoryFeature} from './inventory';
import {knowledgeFeature} from './knowledge';
import {moreFeature} from './more';
import {notesFeature} from './notes';
import {notificationsFeature} from './notifications';
import {partnersFeature} from './partners';
import {prospectorFeature} from './prospector';
import {quotesFeature} from './quotes';
import {reportsFeature} from './reports';
import {sellingFeature} from './selling';
import {settingsFeature} from './settings';
import {teamFeature} from './team';
import {templatesFeature} from './templates';
import {ticketsFeature} from './tickets';
import {webhooksFeature} from './webhooks';
import {workspaceFeature} from './workspace';

/** In the order of their tabs and menu entries. */
export const features: readonly AppFeature[] = [
  accountFeature,
  workspaceFeature,
  teamFeature,
  inboxFeature,
  contactsFeature,
  dealsFeature,
  agendaFeature,
  quotesFeature,
  catalogueFeature,
  inventoryFeature,
  sellingFeature,
  prospectorFeature,
  campaignsFeature,
  templatesFeature,
  ticketsFeature,
  knowledgeFeature,
  notesFeature,
  reportsFeature,
  channelsFeature,
  assistantFeature,
  emailDomainFeature,
  partnersFeature,
  notificationsFeature,
  webhooksFeature,
  auditFeature,
  settingsFeature,
  moreFeature,
];
