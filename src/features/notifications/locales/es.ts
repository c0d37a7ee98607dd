import type {en} from './en';

export const es: typeof en = {
  title: 'Notificaciones',
  isNew: 'Nueva',
  new_one: '{{count}} notificación nueva',
  new_other: '{{count}} notificaciones nuevas',
  empty: {
    title: 'Nada nuevo',
    hint: 'Aquí aparecerán las asignaciones, los traspasos y los mensajes nuevos.',
  },
  settings: {
    title: 'Ajustes de notificaciones',
    inApp: 'En la app',
    byEmail: 'Por correo',
    waiting: 'Clientes en espera',
    waitingHint:
      'Llega a {{email}} cuando una conversación tuya, o una sin asignar, lleva {{minutes}} minutos sin respuesta.',
  },
  topic: {
    assignments: 'Asignado a mí',
    messages: 'Mensajes nuevos',
    handoffs: 'Traspasos del asistente',
    appointments: 'Citas',
    tickets: 'Tickets',
    sales: 'Oportunidades y cotizaciones',
    stock: 'Existencias',
    admin: 'Problemas del espacio de trabajo',
  },
  notifications: {
    'conversation-assigned': 'Te asignaron la conversación con {{customer}}',
    'conversation-handed-off':
      '{{customer}} necesita a una persona: el asistente cedió la conversación',
    'new-message': 'Mensaje nuevo de {{customer}}',
    'snooze-ended': 'La conversación con {{customer}} volvió a la bandeja',
  },
};
