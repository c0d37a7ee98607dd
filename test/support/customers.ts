export const rosa = {name: 'Rosa Quispe', id: '51987000101'};
export const hugo = {name: 'Hugo Salas', id: '51987000102'};
