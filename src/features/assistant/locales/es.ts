import {toTeam} from '@domain/assistant/wording';
import {es as common} from '@shared/locales/es';
import type {en} from './en';

export const es: typeof en = {
  title: 'Asistente para clientes',
  transcript: 'Transcripción: {{words}}',
  citation: {
    article: 'Del artículo «{{label}}»',
    product: 'Del catálogo: {{label}}',
    service: 'De la agenda: {{label}}',
    appointment: 'Cita: {{label}}',
  },
  switch: {
    turnOn: 'Activar el asistente de IA',
    turnOff: 'Desactivar el asistente de IA',
    isOn: 'El asistente ahora responde esta conversación',
    isOff: 'El asistente está desactivado en esta conversación',
  },
  suggestion: {
    ask: 'Sugerir una respuesta',
    title: 'Respuesta sugerida',
    use: 'Editar antes de enviar',
  },
  setup: {
    personalityExample: 'Eres Illa, la paciente asistente de una tienda familiar.',
    personalityHint:
      'Quién es y cómo se comporta. Los datos, como precios y horarios, van en artículos.',
    sourcesHint:
      'Solo responde con estas fuentes y pasa lo demás a tu equipo. Con la agenda, también reserva, mueve y cancela citas.',
    startsOnHint:
      'Los agentes pueden activarlo o desactivarlo en cada conversación. Si responden, se desactiva.',
    editInPortal: 'Para cambiar o probar estos ajustes, inicia sesión en el portal web.',
    noModel:
      'Este servidor de Hilanda no tiene un modelo de IA, así que el asistente sigue desactivado. Pide a quien lo administra que configure uno.',
  },
  rehearsal: {
    title: 'Pruébalo',
    hint: 'Usa los ajustes de arriba, guardados o no. No se envía, reserva ni cambia nada.',
    write: 'Escribe como cliente',
    send: 'Enviar',
    restart: 'Empezar de nuevo',
    thinking: 'El asistente está escribiendo…',
    author: 'Asistente de IA',
    handoff: toTeam.es.reason,
  },
  records: {aiSettings: 'Ajustes del asistente'},
  fields: {
    personality: 'Personalidad',
    tone: 'Tono',
    allowedSources: 'Fuentes permitidas',
    startsOn: 'Responde conversaciones nuevas en',
  },
  values: {
    failedJobs: {assistant: 'Respuesta del asistente de IA', leadScore: 'Cálculo de un puntaje'},
    aiSettings: {
      friendly: 'Cercano',
      professional: 'Profesional',
      playful: 'Divertido',
      brief: 'Breve',
      articles: 'Artículos públicos',
      catalogue: 'Catálogo',
      agenda: 'Agenda',
      ...common.channel,
    },
  },
  refusals: {
    'no-suggestion':
      'Las fuentes del asistente no tienen una respuesta segura. Escribe tú esta respuesta.',
    'customer-has-appointment': 'El cliente tiene otra cita a esa hora.',
    'time-not-free': 'Nadie está libre a esa hora.',
  },
};
