export default {
  products: {read: ['catalogue.view']},
  variants: {read: ['catalogue.view', 'inventory.view', 'deals.edit', 'quotes.edit']},
  warehouses: {read: 'members'},
  stockLevels: {read: ['catalogue.view', 'inventory.view']},
  holds: {read: ['inventory.view']},
  stockMovements: {read: ['inventory.view']},
};
