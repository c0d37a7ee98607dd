import type {en} from './en';

export const es: typeof en = {
  title: 'Dominio de correo',
  address: 'Enviar desde',
  addressHint: 'Una dirección de un dominio tuyo. Las respuestas también llegan ahí.',
  change: 'Cambiar la dirección',
  check: 'Comprobar los registros',
  checked: 'Registros comprobados',
  checkedAt: 'Revisado: {{time}}',
  verified: 'Tu correo va firmado y sale de esta dirección. Mantén publicados estos registros.',
  recordName: 'Nombre de {{kind}}',
  recordValue: 'Valor de {{kind}}',
  empty: {
    title: 'Envía correo desde tu dominio',
    hint: 'Tus clientes lo reconocen y cae menos en spam. Mientras tanto, el correo sale de la dirección de Hilanda.',
    action: 'Agregar tu dominio',
  },
  guide: {
    title: 'Demuestra que el dominio es tuyo',
    open: 'Abre los ajustes de DNS de {{domain}} donde lo registraste.',
    add: 'Agrega cada uno de estos como registro TXT.',
    check: 'Comprueba los registros. Un cambio puede tardar unas horas en verse.',
  },
  purpose: {
    spf: 'Permite que nuestro servidor envíe por ti',
    dkim: 'Firma cada mensaje',
    dmarc: 'Indica qué hacer con las falsificaciones',
  },
  state: {
    unchecked: 'Sin comprobar',
    found: 'Encontrado',
    missing: 'No encontrado',
    different: 'Distinto',
    repeated: 'Repetido',
  },
  advice: {
    different: 'El registro publicado no es correcto. Reemplaza su valor por este.',
    repeated: 'Solo debe haber un registro de este tipo. Únelos o elimina los que sobren.',
  },
  remove: {
    title: '¿Quitar este dominio?',
    hint: 'El correo volverá a salir de la dirección de Hilanda y la clave de firma se destruirá.',
  },
  notifications: {
    emailDomainFailed:
      'Los registros DNS de {{domain}} cambiaron, así que el correo ya no sale de ese dominio.',
  },
  records: {emailDomains: 'Dominio de correo'},
  fields: {domain: 'Dominio'},
  values: {emailDomains: {pending: 'Pendiente', verified: 'Verificado', failed: 'Con errores'}},
  refusals: {'dns-unavailable': 'El DNS no respondió. Inténtalo de nuevo en un momento.'},
};
