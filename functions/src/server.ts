import type {RequestHandler} from 'express';
import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createRouter} from './core/commands/createRouter';
import type {Feature} from './core/Feature';
import {firestoreFiles} from './core/files/firestoreFiles';
import {createHttpApp} from './core/http/createHttpApp';
import type {Network} from './core/http/publicHttps';
import {JobRunner} from './core/jobs/JobRunner';
import type {ResolveTxt} from './core/mail/Mailer';
import {sendMailJob} from './core/mail/queueMail';
import {Vault} from './core/secrets/Vault';
import type {Services} from './core/services';
import {createDocumentLoader} from './core/store/createDocumentLoader';
import {Database} from './core/store/Database';
import {accountFeature} from './features/account';
import {agendaFeature} from './features/agenda';
import {assistantFeature} from './features/assistant';
import {calendarSyncFeature} from './features/calendarSync';
import {campaignsFeature} from './features/campaigns';
import {catalogueFeature} from './features/catalogue';
import {channelsFeature} from './features/channels';
import {contactsFeature} from './features/contacts';
import {dealsFeature} from './features/deals';
import {emailDomainFeature} from './features/emailDomain';
import {filesFeature} from './features/files';
import {inboxFeature} from './features/inbox';
import {inventoryFeature} from './features/inventory';
import {knowledgeFeature} from './features/knowledge';
import {leadScoreFeature} from './features/leadScore';
import {notesFeature} from './features/notes';
import {notificationsFeature} from './features/notifications';
import {partnersFeature} from './features/partners';
import {portalFeature} from './features/portal';
import {prospectorFeature} from './features/prospector';
import {quotesFeature} from './features/quotes';
import {reportsFeature} from './features/reports';
import {segmentsFeature} from './features/segments';
import {sellingFeature} from './features/selling';
import {surveysFeature} from './features/surveys';
import {teamFeature} from './features/team';
import {templatesFeature} from './features/templates';
import {ticketsFeature} from './features/tickets';
import {webchatFeature} from './features/webchat';
import {webhooksFeature} from './features/webhooks';
import {workspaceFeature} from './features/workspace';
import {createAppleRevoker} from './providers/apple';
import {createChannelProviders} from './providers/channels';
import {createGoogleCalendar} from './providers/googleCalendar';
import {createOpenAiCompatible} from './providers/openAiCompatible';
import {createSmtpMailer} from './providers/smtp';
import {createWhatsappBusiness} from './providers/whatsappTemplates';
import type {Settings} from './settings';

export interface Dependencies extends Pick<Services, 'clock' | 'log'> {
  firebase: App;
  settings: Settings;
  resolveTxt: ResolveTxt;
  /** For addresses that users typed. */
  network: Network;
  portal: RequestHandler;
}

export type Server = ReturnType<typeof createServer>;

export function createServer({
  firebase,
  settings,
  clock,
  log,
  resolveTxt,
  network,
  portal,
}: Dependencies) {
  const whatsappBusiness = createWhatsappBusiness(settings);
  const features: Feature[] = [
    workspaceFeature,
    teamFeature,
    accountFeature(createAppleRevoker(settings)),
    channelsFeature,
    inboxFeature,
    surveysFeature,
    filesFeature,
    {name: 'mail', jobs: [sendMailJob]},
    webchatFeature,
    notesFeature,
    notificationsFeature,
    contactsFeature,
    segmentsFeature,
    prospectorFeature,
    catalogueFeature,
    inventoryFeature,
    dealsFeature,
    quotesFeature,
    partnersFeature,
    templatesFeature(whatsappBusiness),
    campaignsFeature(whatsappBusiness),
    agendaFeature,
    calendarSyncFeature(createGoogleCalendar(settings)),
    ticketsFeature,
    knowledgeFeature,
    assistantFeature,
    leadScoreFeature,
    reportsFeature,
    sellingFeature,
    emailDomainFeature({resolveTxt, spfMechanism: settings.MAIL_SPF_MECHANISM}),
    webhooksFeature(network),
    portalFeature(portal),
  ];

  const firestore = getFirestore(firebase);
  firestore.settings({ignoreUndefinedProperties: true});
  const services: Services = {
    firestore,
    documentLoader: createDocumentLoader(firestore),
    auth: getAuth(firebase),
    clock,
    log,
    meter: {read: 0, written: 0},
    vault: new Vault(settings.DEPLOYMENT_KEY),
    publicUrl: settings.PUBLIC_URL,
    files: firestoreFiles,
    mailer: createSmtpMailer(settings),
    model: createOpenAiCompatible(settings, log),
    channels: createChannelProviders(settings),
  };
  const database = new Database(
    services,
    features.flatMap(feature => feature.reactions ?? []),
  );
  const handlers = features.flatMap(feature => feature.commands ?? []);
  const jobs = features.flatMap(feature => feature.jobs ?? []);

  return {
    database,
    commands: handlers.map(handler => handler.command),
    runCommand: createRouter(database, handlers),
    http: createHttpApp({database, features}),
    jobKinds: jobs.map(job => job.kind),
    jobs: new JobRunner(database, jobs),
  };
}
