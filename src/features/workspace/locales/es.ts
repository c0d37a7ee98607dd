import type {en} from './en';

export const es: typeof en = {
  businessName: 'Nombre del negocio',
  customerLanguage: 'Idioma de tus clientes',
  customerLanguageHint: 'Para encuestas, recordatorios y cotizaciones.',
  create: {
    title: 'Crea tu espacio de trabajo',
    hint: 'Tu equipo comparte un mismo espacio. Podrás cambiar todo esto después.',
    submit: 'Crear espacio',
  },
  logoHint: 'En cotizaciones, catálogos y páginas públicas.',
  currencyHint: 'Cambiar la moneda no convierte los precios.',
  haveInvite: 'Tengo un código de invitación',
  deleteAccount: 'Eliminar la cuenta',
  export: {
    action: 'Exportar todos los datos',
    hint: 'Llévate una copia de cada registro y archivo, en un ZIP.',
  },
  setup: {
    title: 'Termina de configurar',
    progress: '{{done}} de {{total}}',
    done: 'Hecho',
    hide: 'Ocultar esta lista',
    channel: 'Conecta tus canales',
    team: 'Invita a tu equipo',
    contacts: 'Importa tus contactos',
    products: 'Agrega tus productos',
    services: 'Agrega servicios para reservar',
    tax: 'Escribe tus datos fiscales',
  },
  records: {workspaces: 'Espacio de trabajo'},
  fields: {
    country: 'País',
    currency: 'Moneda',
    timeZone: 'Zona horaria',
    language: 'Idioma',
    ownerId: 'Propietario',
    deletedAt: 'Eliminado',
    logoFileId: 'Logotipo',
  },
  refusals: {'already-an-owner': 'Una cuenta solo puede ser propietaria de un espacio.'},
};
