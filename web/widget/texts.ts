import {chatLimits} from '@domain/channels/webchat';

const en = {
  open: 'Chat with us',
  unread: 'Chat with us. New messages:',
  close: 'Close chat',
  greeting: 'Hello! How can we help?',
  name: 'Your name (optional)',
  reachAt: 'Phone or email (optional)',
  message: 'Write a message',
  send: 'Send',
  attach: 'Attach a file',
  assistant: 'AI assistant',
  failed: 'That was not sent. Check your connection and try again.',
  tooFast: 'Too many messages. Wait a minute and try again.',
  tooLarge: `Files can be up to ${chatLimits.fileMegabytes} MB.`,
};

export type Texts = typeof en;

const es: Texts = {
  open: 'Chatea con nosotros',
  unread: 'Chatea con nosotros. Mensajes nuevos:',
  close: 'Cerrar chat',
  greeting: '¡Hola! ¿En qué podemos ayudarte?',
  name: 'Tu nombre (opcional)',
  reachAt: 'Teléfono o correo (opcional)',
  message: 'Escribe un mensaje',
  send: 'Enviar',
  attach: 'Adjuntar un archivo',
  assistant: 'Asistente de IA',
  failed: 'No se envió. Revisa tu conexión e inténtalo de nuevo.',
  tooFast: 'Demasiados mensajes. Espera un minuto e inténtalo de nuevo.',
  tooLarge: `Los archivos pueden pesar hasta ${chatLimits.fileMegabytes} MB.`,
};

export const texts = {en, es};
