import type {DashboardName} from '@domain/reports/dashboards';
import type {Dimension} from '@domain/reports/totals';

const brands = {
  whatsapp: 'WhatsApp',
  instagram: 'Instagram',
  messenger: 'Messenger',
  telegram: 'Telegram',
};
const stars = {5: '5 ★', 4: '4 ★', 3: '3 ★', 2: '2 ★', 1: '1 ★'};

interface Wording {
  /** For the dimensions whose values are not records. */
  labels: Partial<Record<Dimension, Record<string, string>>>;
  gone: string;
  columns: string[];
  minutes: string;
  fileNames: Record<DashboardName, string>;
}

export const wording: Record<'en' | 'es', Wording> = {
  en: {
    labels: {
      responder: {people: 'People', assistant: 'AI assistant'},
      channel: {...brands, webchat: 'Web chat', social_comments: 'Comments'},
      source: {
        inbound: 'Wrote to us',
        manual: 'Added by hand',
        csv: 'Imported',
        prospector: 'Prospector',
      },
      score: stars,
    },
    gone: '(removed)',
    columns: ['Metric', 'Group', 'Value', 'Previous period', 'Unit', 'From', 'To'],
    minutes: 'minutes',
    fileNames: {
      productivity: 'productivity',
      conversion: 'conversion',
      responseTimes: 'response-times',
      satisfaction: 'satisfaction',
      campaigns: 'campaigns',
    },
  },
  es: {
    labels: {
      responder: {people: 'Personas', assistant: 'Asistente de IA'},
      channel: {...brands, webchat: 'Chat web', social_comments: 'Comentarios'},
      source: {
        inbound: 'Nos escribió',
        manual: 'Agregado a mano',
        csv: 'Importado',
        prospector: 'Prospector',
      },
      score: stars,
    },
    gone: '(eliminado)',
    columns: ['Métrica', 'Grupo', 'Valor', 'Periodo anterior', 'Unidad', 'Desde', 'Hasta'],
    minutes: 'minutos',
    fileNames: {
      productivity: 'productividad',
      conversion: 'conversion',
      responseTimes: 'tiempos',
      satisfaction: 'satisfaccion',
      campaigns: 'campanas',
    },
  },
};
