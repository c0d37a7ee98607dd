import type {en} from './en';

export const es: typeof en = {
  title: 'Ajustes',
  profile: 'Perfil',
  language: 'Idioma',
  appearance: 'Apariencia',
  appearances: {system: 'Como el dispositivo', light: 'Clara', dark: 'Oscura'},
  workspaces: {
    title: 'Espacios de trabajo',
    current: 'Abierto',
    join: 'Unirme con un código',
    create: 'Crear mi propio espacio',
  },
  privacy: {
    title: 'Privacidad',
    tracking: {
      title: 'Sin rastreo',
      text: 'Hilanda no tiene analítica ni publicidad y no vende datos. Los correos no llevan píxeles de seguimiento ni enlaces reescritos.',
    },
    storage: {
      title: 'Cifrado',
      text: 'Tus datos se cifran en tránsito y en reposo. Los tokens de los canales se cifran una segunda vez y ninguna aplicación puede leerlos.',
    },
    sharing: {
      title: 'Quién más los ve',
      text: 'Los datos se guardan en Google Firebase. Los mensajes pasan por los canales y el servidor de correo en uso. Si hay IA configurada, el texto y el audio necesarios para una respuesta, una transcripción o una puntuación van a ese modelo.',
    },
    device: {
      title: 'En este dispositivo',
      text: 'Los registros recientes y las respuestas sin enviar se quedan aquí para que trabajes sin conexión. Se borran al cerrar sesión. Tu ubicación solo se usa al buscar cerca y no se guarda.',
    },
    leaving: {
      title: 'Si te vas',
      text: 'El propietario puede exportarlo todo y eliminar el espacio. El acceso termina al instante y los datos se borran a los 30 días.',
    },
  },
  deletion: {
    title: 'Eliminar la cuenta',
    final: 'No se puede deshacer',
    owner:
      '{{name}} se cierra al instante para todo el equipo: se detienen los mensajes, los recordatorios y las páginas públicas. Sus datos se borran a los 30 días. Tu acceso se elimina, así que también sales de cualquier otro espacio.',
    member:
      'Sales de {{name}} y tu trabajo pendiente pasa a su propietario. Tus otros espacios se mantienen.',
    lastWorkspace:
      'Sales de {{name}} y tu trabajo pendiente pasa a su propietario. Como es tu único espacio, también se elimina tu acceso.',
    signInOnly: 'Se eliminan tu acceso y tus preferencias.',
    workspaceName: 'Nombre del espacio',
    typeName: 'Escribe {{name}} para confirmar.',
    password: 'Tu contraseña',
    providerPrompt: 'Te pediremos iniciar sesión una vez más.',
    submit: 'Eliminar mi cuenta',
    leave: 'Salir de este espacio',
    done: 'Tu cuenta fue eliminada',
    revokeApple:
      'Tu cuenta fue eliminada. Para terminar, quita Hilanda de "Iniciar sesión con Apple" en tu cuenta de Apple.',
  },
  refusals: {
    'workspace-name-differs': 'Ese no es el nombre del espacio.',
    'sign-in-again': 'Inicia sesión una vez más para confirmar que eres tú.',
  },
};
