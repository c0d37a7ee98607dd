import type {en} from './en';

export const es: typeof en = {
  title: 'Prospector',
  intro: 'Encuentra negocios cerca de ti',
  sources:
    'Los prospectos salen de las listas que importas, como un directorio comercial, y de tus contactos con ubicación.',
  keyword: 'Palabra clave, como hotel',
  radius: 'Radio',
  within: 'Hasta {{km}} km',
  distance: '{{km}} km',
  roughDistance: 'unos {{km}} km',
  approximate: 'Las distancias son aproximadas, desde el centro de {{city}}.',
  nothingNear: 'No hay nada a menos de {{km}} km',
  isContact: 'Contacto',
  addAsLead: 'Agregar como contacto',
  remove: 'Quitar de los prospectos',
  place: {
    title: 'Dónde buscar',
    mine: 'Cerca de mí',
    locate: 'Usar mi ubicación',
    type: 'Escribir dirección o ciudad',
    noLocation: 'Tu ubicación no está disponible. Permítela en tus ajustes o escribe un lugar.',
    address: 'Dirección o ciudad',
    hint: 'Buscamos desde el centro de su ciudad. Las ciudades son de GeoNames (CC BY 4.0).',
    submit: 'Buscar aquí',
  },
  import: {
    title: 'Importar prospectos',
    guide:
      'Cada fila necesita el nombre del negocio y su latitud y longitud, o al menos su ciudad. También se guardan categoría, teléfono, correo y sitio web.',
  },
  clear: {
    action: 'Eliminar todos los prospectos',
    question: '¿Eliminar todos los prospectos?',
    hint: 'Los que agregaste como contactos se conservan.',
    done: 'Prospectos eliminados',
  },
  records: {prospects: 'Prospecto'},
  fields: {category: 'Categoría', website: 'Sitio web'},
  refusals: {
    'place-unknown':
      'No conocemos una ciudad con ese nombre. Prueba con una más grande cercana y agrega el país si está en el extranjero.',
  },
};
