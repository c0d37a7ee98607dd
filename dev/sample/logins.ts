export const samplePassword = 'hilanda-local';

export const sampleLogins = {
  owner: {name: 'Valeria Campos', email: 'owner@hilanda.test', roleId: 'admin'},
  agent: {name: 'Diego Salazar', email: 'agent@hilanda.test', roleId: 'agent'},
  secondAgent: {name: 'Mariana Rojas', email: 'mariana@hilanda.test', roleId: 'agent'},
  stockKeeper: {name: 'Tomás Huamán', email: 'inventory@hilanda.test', roleId: 'inventory'},
};
