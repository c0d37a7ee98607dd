/** The one catalogue that the dashboards and the executive assistant both answer from. */
import type {Language} from '../kernel/fields';
import type {Permission} from '../team/permissions';
import type {Dimension, Measure} from './totals';

/** Money is in hundredths, a duration in milliseconds and a share from 0 to 1. */
export type MetricUnit = 'count' | 'money' | 'duration' | 'share' | 'rating';

export interface Metric extends Record<Language, readonly [title: string, definition: string]> {
  unit: MetricUnit;
  sum: Measure;
  /** Makes it an average or a share. */
  per?: Measure;
  /** What it can be grouped or filtered by. */
  by: readonly Dimension[];
  permission: Permission;
}

const count = (sum: Measure, ...by: Dimension[]) =>
  ({unit: 'count', sum, by, permission: 'reports.view'}) as const;
const ratio = (unit: MetricUnit, sum: Measure, per: Measure, ...by: Dimension[]) => ({
  ...count(sum, ...by),
  unit,
  per,
});

const catalogue = {
  replies: {
    ...count('replies', 'agent', 'responder'),
    en: [
      'Replies',
      'Messages that people or the assistant wrote to customers, less any that failed.',
    ],
    es: [
      'Respuestas',
      'Mensajes que el equipo o el asistente escribieron a clientes, sin los que fallaron.',
    ],
  },
  conversationsClosed: {
    ...count('closed', 'agent'),
    en: ['Conversations closed', 'Conversations closed in the period and not reopened since.'],
    es: [
      'Conversaciones cerradas',
      'Conversaciones cerradas en el periodo y no reabiertas después.',
    ],
  },
  ticketsResolved: {
    ...count('ticketsResolved', 'agent'),
    en: ['Tickets resolved', 'Tickets resolved or closed in the period.'],
    es: ['Tickets resueltos', 'Tickets resueltos o cerrados en el periodo.'],
  },
  appointmentsDone: {
    ...count('appointmentsDone', 'agent'),
    en: ['Appointments done', 'Appointments in the period that were marked as done.'],
    es: ['Citas realizadas', 'Citas del periodo marcadas como realizadas.'],
  },
  dealsWon: {
    ...count('dealsWon', 'agent', 'source'),
    en: ['Deals won', 'Deals won in the period, credited to their owner.'],
    es: [
      'Oportunidades ganadas',
      'Oportunidades ganadas en el periodo, atribuidas a su responsable.',
    ],
  },
  winRate: {
    ...ratio('share', 'dealsWon', 'dealsClosed', 'agent', 'source'),
    en: ['Win rate', 'Deals won, out of those won or lost in the period.'],
    es: ['Tasa de conversión', 'Oportunidades ganadas, de las ganadas o perdidas en el periodo.'],
  },
  revenue: {
    ...count('revenueHundredths', 'agent', 'source'),
    unit: 'money',
    permission: 'deals.view',
    en: ['Revenue', 'The value of the deals won in the period, tax included.'],
    es: ['Ingresos', 'El valor de las oportunidades ganadas en el periodo, con impuestos.'],
  },
  funnel: {
    ...count('stagesReached', 'stage'),
    en: ['Funnel', 'Of the deals created in the period, how many have been in each stage.'],
    es: ['Embudo', 'De las oportunidades creadas en el periodo, cuántas pasaron por cada etapa.'],
  },
  quotesAccepted: {
    ...count('quotesAccepted', 'agent'),
    en: ['Quotes accepted', 'Quotes that customers accepted in the period.'],
    es: ['Cotizaciones aceptadas', 'Cotizaciones que los clientes aceptaron en el periodo.'],
  },
  firstResponseTime: {
    ...ratio('duration', 'firstResponseMs', 'firstResponses', 'responder', 'channel'),
    en: [
      'First response',
      "The average time from a customer's first message to the first reply, nights included.",
    ],
    es: [
      'Primera respuesta',
      'Tiempo medio entre el primer mensaje del cliente y la primera respuesta, noches incluidas.',
    ],
  },
  resolutionTime: {
    ...ratio('duration', 'resolutionMs', 'resolutions', 'responder', 'channel'),
    en: [
      'Time to resolve',
      "The average time from a customer's first message to closing the conversation.",
    ],
    es: [
      'Tiempo de resolución',
      'Tiempo medio entre el primer mensaje del cliente y el cierre de la conversación.',
    ],
  },
  slaMet: {
    ...ratio('share', 'slaMet', 'slaDecided', 'agent'),
    en: ['SLA met', 'Tickets resolved in time, out of those resolved or overdue in the period.'],
    es: ['SLA cumplido', 'Tickets resueltos a tiempo, de los resueltos o vencidos en el periodo.'],
  },
  satisfaction: {
    ...ratio('rating', 'ratingPoints', 'ratings', 'agent'),
    en: ['Average rating', 'The average of the survey answers, from 1 to 5.'],
    es: ['Calificación media', 'El promedio de las respuestas a la encuesta, de 1 a 5.'],
  },
  ratings: {
    ...count('ratings', 'score', 'agent'),
    en: ['Ratings', 'Survey answers received in the period.'],
    es: ['Calificaciones', 'Respuestas a la encuesta recibidas en el periodo.'],
  },
  surveyResponseRate: {
    ...ratio('share', 'surveysAnswered', 'surveysSent', 'channel'),
    en: ['Response rate', 'Surveys answered, out of those sent.'],
    es: ['Tasa de respuesta', 'Encuestas respondidas, de las enviadas.'],
  },
  campaignSent: {
    ...count('campaignSent', 'campaign'),
    en: ['Messages sent', 'Messages and emails sent by the campaigns that started in the period.'],
    es: [
      'Mensajes enviados',
      'Mensajes y correos enviados por las campañas iniciadas en el periodo.',
    ],
  },
  campaignDeliveryRate: {
    ...ratio('share', 'campaignDelivered', 'campaignMeasured', 'campaign'),
    en: ['Delivered', 'Of WhatsApp campaign messages sent. Email is not measured.'],
    es: ['Entregados', 'De los mensajes de campaña por WhatsApp. El correo no se mide.'],
  },
  campaignOpenRate: {
    ...ratio('share', 'campaignOpened', 'campaignMeasured', 'campaign'),
    en: ['Opened', 'Of WhatsApp campaign messages sent. Email is not measured.'],
    es: ['Abiertos', 'De los mensajes de campaña por WhatsApp. El correo no se mide.'],
  },
  campaignReplyRate: {
    ...ratio('share', 'campaignReplied', 'campaignMeasured', 'campaign'),
    en: ['Replied', 'Of WhatsApp campaign messages sent. Email is not measured.'],
    es: ['Respondidos', 'De los mensajes de campaña por WhatsApp. El correo no se mide.'],
  },
} as const satisfies Record<string, Metric>;

export type MetricName = keyof typeof catalogue;
export const metrics: Record<MetricName, Metric> = catalogue;
export const metricNames = Object.keys(catalogue) as MetricName[];
