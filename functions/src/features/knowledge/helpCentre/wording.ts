const en = {
  name: 'Help centre',
  question: 'How can we help?',
  search: 'Search',
  placeholder: 'Ask a question',
  results: 'Results for',
  noResults: 'Nothing matches that. Try other words.',
  noArticles: 'There are no articles here yet.',
  uncategorised: 'General',
  seeAll: 'See all',
  updated: 'Updated',
  stillStuck: 'Still need help?',
  chat: 'Write to us',
};

const es: typeof en = {
  name: 'Centro de ayuda',
  question: '¿En qué podemos ayudarte?',
  search: 'Buscar',
  placeholder: 'Haz una pregunta',
  results: 'Resultados de',
  noResults: 'No hay resultados. Prueba con otras palabras.',
  noArticles: 'Aún no hay artículos aquí.',
  uncategorised: 'General',
  seeAll: 'Ver todos',
  updated: 'Actualizado el',
  stillStuck: '¿Aún necesitas ayuda?',
  chat: 'Escríbenos',
};

export const wording = {en, es};
