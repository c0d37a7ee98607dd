import type {en} from './en';

export const es: typeof en = {
  title: 'Base de conocimiento',
  new: 'Nuevo artículo',
  edit: 'Editar artículo',
  ask: 'Haz una pregunta',
  helpArticle: 'Artículo de ayuda',
  helpCentre: 'Tu centro de ayuda',
  publicLink: 'Enlace público',
  updated: 'Actualizado el {{date}}',
  view: 'Vista',
  write: 'Escribir',
  preview: 'Vista previa',
  nothingToPreview: 'Aún no hay nada escrito.',
  category: 'Categoría (opcional)',
  categories: 'Categorías en uso',
  markdownHint: '## Título, **negrita**, - lista, [enlace](https://…)',
  audience: {
    internal: 'Solo puede leerlo tu equipo.',
    public:
      'Cualquiera puede leerlo en tu centro de ayuda, y el asistente de IA puede usarlo para responder.',
  },
  empty: {
    title: 'Aún no hay artículos',
    hint: 'Escribe las respuestas que buscan tu equipo y tus clientes.',
  },
  nonePublic: 'No hay artículos públicos',
  nonePublicHint: 'Solo un artículo público tiene un enlace que el cliente puede abrir.',
  deleteQuestion: '¿Eliminar este artículo?',
  deleteHint: 'Sus enlaces dejarán de funcionar.',
  records: {articles: 'Artículo'},
  fields: {title: 'Título', body: 'Texto', visibility: 'Visibilidad'},
  values: {articles: {internal: 'Interno', public: 'Público'}},
  refusals: {
    'knowledge-base-full':
      'La base de conocimiento admite hasta {{articles, number}} artículos y {{characters, number}} caracteres.',
  },
};
