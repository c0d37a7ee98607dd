import type {en} from './en';

export const es: typeof en = {
  share: 'Compartir',
  download: 'Descargar',
  send: 'Enviar al chat',
  pickConversation: 'Enviar a',
  noConversations: {
    title: 'No hay conversaciones',
    hint: 'Comparte el archivo, o envíalo cuando el cliente haya escrito.',
  },
};
