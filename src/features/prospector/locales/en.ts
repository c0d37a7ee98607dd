export const en = {
  title: 'Prospector',
  intro: 'Find businesses near you',
  sources:
    'Prospects come from lists that you import, such as a trade directory, and from your contacts that have a location.',
  keyword: 'Keyword, such as hotel',
  radius: 'Radius',
  within: 'Within {{km}} km',
  distance: '{{km}} km',
  roughDistance: 'about {{km}} km',
  approximate: 'Distances are approximate, from the centre of {{city}}.',
  nothingNear: 'Nothing found within {{km}} km',
  isContact: 'Contact',
  addAsLead: 'Add as lead',
  remove: 'Remove from prospects',
  place: {
    title: 'Where to search',
    mine: 'Near me',
    locate: 'Use my location',
    type: 'Enter an address or city',
    noLocation: 'Your location is not available. Allow it in your settings, or enter a place.',
    address: 'Address or city',
    hint: 'We search from the centre of its city. Cities are from GeoNames (CC BY 4.0).',
    submit: 'Search here',
  },
  import: {
    title: 'Import prospects',
    guide:
      'Give each row a business name, and its latitude and longitude or at least its city. Category, phone, email and website are kept too.',
  },
  clear: {
    action: 'Delete all prospects',
    question: 'Delete all prospects?',
    hint: 'Those that you added as leads stay in your contacts.',
    done: 'Prospects deleted',
  },
  records: {prospects: 'Prospect'},
  fields: {category: 'Category', website: 'Website'},
  refusals: {
    'place-unknown':
      'We know no city by that name. Try a larger one nearby, and add the country if it is abroad.',
  },
};
