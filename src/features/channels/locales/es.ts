import type {en} from './en';

export const es: typeof en = {
  title: 'Canales',
  connectOne: 'Conectar un canal',
  reconnect: 'Reconectar',
  testAndConnect: 'Probar y conectar',
  accessToken: 'Token de acceso',
  appSecret: 'Clave secreta de la app',
  secretsHint: 'Se guardan cifrados y no se vuelven a mostrar.',
  empty: {
    title: 'Aún no hay canales',
    hint: 'Conecta las cuentas a las que escriben tus clientes.',
  },
  whatsapp: {
    title: 'Conectar WhatsApp',
    guide: 'En tu app de developers.facebook.com',
    findIds: 'Abre WhatsApp › Configuración de la API y copia los dos identificadores.',
    makeToken: 'Crea un token permanente de usuario del sistema, con los dos permisos de WhatsApp.',
    findSecret: 'Copia la clave secreta desde Configuración de la app › Básica.',
    phoneNumberId: 'ID del número de teléfono',
    businessAccountId: 'ID de la cuenta de empresa',
  },
  webhook: {
    title: 'Indica a Meta dónde entregar los mensajes',
    open: 'Abre WhatsApp › Configuración en tu app de Meta.',
    paste: 'Pega la URL de devolución y el token de verificación de abajo.',
    subscribe: 'Suscríbete al campo "messages".',
    url: 'URL de devolución',
    verifyToken: 'Token de verificación',
  },
  records: {channels: 'Canal'},
  fields: {lastError: 'Último error', externalId: 'ID de la cuenta', channelId: 'Canal'},
  values: {
    channels: {connected: 'Conectado', error: 'Requiere atención', disconnected: 'Desconectado'},
  },
  refusals: {
    'account-in-use': 'Esta cuenta ya está conectada a otro espacio de trabajo.',
    'token-refused': 'El token fue rechazado. Puede estar incompleto o vencido.',
    'provider-unreachable': 'El proveedor no respondió. Inténtalo en un momento.',
    'provider-said': 'El proveedor lo rechazó: {{message}}',
  },
};
