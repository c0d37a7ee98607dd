import type {FigureRequest} from './figures';
import type {MetricName} from './metrics';

export const dashboardNames = [
  'productivity',
  'conversion',
  'responseTimes',
  'satisfaction',
  'campaigns',
] as const;
export type DashboardName = (typeof dashboardNames)[number];

const headline = (...names: MetricName[]): FigureRequest[] =>
  names.map(metric => ({metric, groupBy: null}));
const by = (groupBy: FigureRequest['groupBy'], ...names: MetricName[]) =>
  names.map(metric => ({metric, groupBy}));

export const dashboards: Record<DashboardName, FigureRequest[]> = {
  productivity: [
    ...headline('replies', 'conversationsClosed', 'ticketsResolved', 'dealsWon'),
    ...by('time', 'replies'),
    ...by(
      'agent',
      'replies',
      'conversationsClosed',
      'ticketsResolved',
      'dealsWon',
      'appointmentsDone',
    ),
  ],
  conversion: [
    ...headline('revenue', 'winRate', 'dealsWon', 'quotesAccepted'),
    ...by('time', 'revenue'),
    ...by('stage', 'funnel'),
    ...by('source', 'revenue', 'winRate'),
  ],
  responseTimes: [
    ...headline('firstResponseTime', 'resolutionTime', 'slaMet'),
    ...by('time', 'firstResponseTime'),
    ...by('responder', 'firstResponseTime', 'resolutionTime'),
    ...by('channel', 'firstResponseTime'),
  ],
  satisfaction: [
    ...headline('satisfaction', 'surveyResponseRate', 'ratings'),
    ...by('score', 'ratings'),
    ...by('time', 'satisfaction'),
    ...by('agent', 'satisfaction'),
  ],
  campaigns: [
    ...headline('campaignSent', 'campaignDeliveryRate', 'campaignOpenRate', 'campaignReplyRate'),
    ...by('campaign', 'campaignSent', 'campaignOpenRate', 'campaignReplyRate'),
  ],
};

export const dashboardOf = (metric: MetricName) =>
  dashboardNames.find(name => dashboards[name].some(request => request.metric === metric));
