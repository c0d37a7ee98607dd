import type {en} from './en';

export const es: typeof en = {
  title: 'Socios',
  add: 'Agregar un socio',
  edit: 'Editar socio',
  noPartner: 'Sin socio',
  rate: '{{rate}}% de comisión',
  rateHint: 'Sobre el importe sin impuesto. Las oportunidades ya ganadas conservan su porcentaje.',
  deleteTitle: '¿Eliminar este socio?',
  deleteMessage: 'Solo se puede eliminar un socio sin oportunidades ni comisiones.',
  empty: {
    title: 'Aún no hay socios',
    hint: 'Agrega a quienes te traen ventas y mira cuánto les debes.',
    elsewhere: 'Un administrador los agrega en Socios.',
  },
  statement: {
    untitled: 'Oportunidad',
    export: 'Exportar liquidación',
    share: '{{rate}}% de {{amount}}',
    summary_one: '{{count}} oportunidad ganada, por {{amount}} sin impuesto',
    summary_other: '{{count, number}} oportunidades ganadas, por {{amount}} sin impuesto',
    none: 'No hay comisiones en este periodo',
    noneHint: 'La comisión se fija al ganar una oportunidad con este socio.',
  },
  records: {partners: 'Socio', commissions: 'Comisión'},
  fields: {commissionPct: 'Comisión %', netValue: 'Importe sin impuesto', amount: 'Importe'},
  refusals: {
    'partner-has-deals': 'Este socio tiene oportunidades o comisiones y no se puede eliminar.',
  },
};
