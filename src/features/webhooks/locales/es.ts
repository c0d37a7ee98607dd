import type {en} from './en';

export const es: typeof en = {
  title: 'Webhooks',
  add: 'Agregar un webhook',
  paused: 'En pausa',
  test: 'Enviar una prueba',
  emptyTitle: 'Aún no hay webhooks',
  emptyHint: 'Avisa a tus otros sistemas cuando cambie un contacto, una oportunidad o una cita.',
  limitedEventsHint: 'Solo puedes usar eventos de los registros que tu rol puede ver.',
  deleteTitle: '¿Eliminar este webhook?',
  deleteMessage: 'Su dirección no recibirá más eventos y su secreto dejará de servir.',
  secret: {
    title: 'Secreto de firma',
    hint: 'Cópialo ahora: solo se muestra una vez. Tu receptor lo usa para comprobar que los eventos son tuyos.',
    done: 'Ya lo guardé',
  },
  log: {
    title: 'Entregas de los últimos 30 días',
    emptyTitle: 'Aún no se envió nada',
    emptyHint: 'Envía una prueba para ver la respuesta de tu receptor.',
    attempt: 'Intento {{attempts}}: {{result}}',
    pending: 'Pendiente',
    delivered: 'Entregado',
    failed: 'Falló',
  },
  records: {webhooks: 'Webhook'},
  fields: {url: 'Dirección', events: 'Eventos', active: 'Activo'},
  refusals: {
    'not-https': 'Escribe una dirección que empiece por https://.',
    'host-not-found': 'No se encontró ese servidor.',
    'private-address': 'Esa dirección es de una red privada. Usa una pública.',
    'no-answer': 'Sin respuesta',
    'webhook-paused': 'El webhook estaba en pausa',
  },
};
