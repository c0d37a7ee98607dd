import {headersLike, plainHeader, type Column} from '../../csv/columns';
import type {CustomField, FieldType} from '../customFields';

const numbered = '( \\d+)?';
const phoneWords =
  'phones?|telephone|tel|tele?f|tlfn?o?|tfno|telefon[oe]s?|fon[oe]|mobile|cell|cel|celular(es)?|movil|telemovel|whats app|whats|wsp';
const mailWords = 'e mails?|mail|corre[oi]o?s?( ele[c]?tronicos?)?';
const whose =
  '((primary|main|home|business|work|other|personal|contact|customer|client|secondary|alternate|car|company main|billing|shipping|default address) )?';
const qualified = `( (de |del |do |da |o |ou )?(${phoneWords}|number|no|address|value|principal|secundario|alternativo|personal|pessoal|fi[jx]o|casa|residencial|trabajo|trabalho|comercial|oficina|contac?to|cliente))?`;
const addressParts =
  'address|street|formatted|city|town|district|state|province|region|zip|postal|post|country';
const consent =
  '(accepts?|acepta|aceita|consent(imi?ento)?|opt in|subscribed|suscrito|inscrito|autoriza)';
const marketing = '(marketing|publicidad|promociones|promocoes|newsletter)';
const refusal =
  '(unsubscribed?|opt(ed)? out|do not (contact|send)|no contactar|nao contatar|(dado de )?baja|descadastrado)';
const about = (attitude: string, channel: string) => [
  `${attitude}( ${marketing})?( (by|to|of|from|por|de))? (${channel})( ${marketing})?`,
  `(${channel})( ${marketing})? ${attitude}`,
];

const column = (key: string, en: string, es: string, ...headers: string[]): Column => ({
  key,
  label: {en, es},
  headers: headersLike(...headers),
});
const repeating = (...definition: Parameters<typeof column>): Column => ({
  ...column(...definition),
  repeats: true,
});

/** Each becomes a custom field of its `type`, named after its header, when the import starts. */
export const newFieldColumns: readonly (Column & {type: FieldType})[] = [
  {...repeating('newField', 'New text field', 'Nuevo campo de texto', '.+\\scustom'), type: 'text'},
  {...repeating('newNumberField', 'New number field', 'Nuevo campo numérico'), type: 'number'},
  {...repeating('newDateField', 'New date field', 'Nuevo campo de fecha'), type: 'date'},
];

/** Exports end a custom field's header with this, so that another workspace is offered to add it. */
export const customMark = ' (custom)';

export const builtInColumns: readonly Column[] = [
  column(
    'names',
    'Name',
    'Nombre',
    '((full|display|contact|customer|client) )?names?',
    'contact( person)?|customer|client|((persona|pessoa) de )?contac?to|cliente',
    '(nombres?|nome)( completos?| (de|del|do) (contac?to|cliente)| y apellidos?| e sobrenome)?',
    'apellidos? y nombres?',
  ),
  column(
    'firstName',
    'First name',
    'Nombre de pila',
    '(first|given|fore) names?|first',
    'nombres?|primer nombre|(primeiro )?nome',
  ),
  column('middleName', 'Middle name', 'Segundo nombre', 'additional name|nome do meio'),
  repeating(
    'lastName',
    'Last name',
    'Apellido',
    '(last|family|sur) names?|last',
    '((primer|segundo) )?apellidos?( [pm]aterno| \\d)?',
    'sobrenome|ultimo nome',
  ),
  repeating(
    'phones',
    'Phone',
    'Teléfono',
    `((numero|nro|num|no?|nº)( de| do)? )?${whose}(${phoneWords})${numbered}${qualified}( number)?${numbered}`,
  ),
  repeating(
    'emails',
    'Email',
    'Correo',
    `((direccion|endereco) de )?${whose}(${mailWords})${numbered}${qualified}${numbered}`,
  ),
  column(
    'company',
    'Company',
    'Empresa',
    `${whose}(company|organi[sz]ation|business|account)${numbered}( name)?`,
    '((nombre|nome) (de la|del|da) )?(empresa|compania|negocio|organizacion|organizacao)|razon social|razao social|nombre comercial|nome fantasia',
  ),
  repeating(
    'address',
    'Address',
    'Dirección',
    `${whose}(address \\d )?(${addressParts})( (address|line|code|region))?${numbered}`,
    `(direccion|domicilio|calle|endereco|rua|logradouro)( (fiscal|legal|comercial|principal|de (entrega|envio)))?${numbered}`,
    'ciudad|cidade|distrito|barrio|bairro|colonia|comuna|localidad|municipio|provincia|uf|codigo postal|cep|pais',
  ),
  repeating(
    'tags',
    'Tags',
    'Etiquetas',
    'tags?|labels?|groups?|group membership|categories|etiquetas?|grupos?|marcadores',
  ),
  repeating(
    'emailConsent',
    'Accepts email marketing',
    'Acepta marketing por correo',
    ...about(consent, mailWords),
    'newsletter|e mail marketing',
  ),
  repeating(
    'whatsappConsent',
    'Accepts WhatsApp marketing',
    'Acepta marketing por WhatsApp',
    ...about(consent, 'whatsapp|sms'),
  ),
  repeating(
    'consent',
    'Accepts marketing',
    'Acepta marketing',
    `${consent}( (de )?${marketing})?`,
    `${marketing} ${consent}`,
  ),
  repeating(
    'emailOptOut',
    'Opted out of email',
    'Baja de correo',
    ...about(refusal, mailWords),
    'do not e mail|unsubscribed from all email',
  ),
  repeating('optOuts', 'Opted out', 'Baja', refusal, ...about(refusal, 'whatsapp|sms')),
  column('lat', 'Latitude', 'Latitud', 'lat'),
  column('lng', 'Longitude', 'Longitud', 'lng|lon|long'),
  column('leadScore', 'Lead score', 'Puntaje'),
  column('handles', 'Channel IDs', 'ID en canales'),
  column('id', 'Hilanda ID', 'ID de Hilanda'),
];

export const columnKeyOf = ({id}: CustomField) => `custom.${id}`;

const builtInLabels = builtInColumns.flatMap(({label}) => Object.values(label).map(plainHeader));

/** A field named like a built-in column is labelled with `customMark`, so that it does not replace it. */
function createFieldColumn(field: CustomField): Column {
  const markedName = field.name + customMark;
  const label = builtInLabels.includes(plainHeader(field.name)) ? markedName : field.name;
  return column(columnKeyOf(field), label, label, plainHeader(markedName));
}

export const contactColumns = (fields: readonly CustomField[]): Column[] => [
  ...fields.map(createFieldColumn),
  ...newFieldColumns,
  ...builtInColumns,
];
