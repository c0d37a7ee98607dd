// The import aliases are declared once, for TypeScript; Babel, Jest and Vite read them from here.
const path = require('node:path');
const {paths} = require('./tsconfig.base.json').compilerOptions;

module.exports = Object.fromEntries(
  Object.entries(paths).map(([alias, [folder]]) => [
    path.dirname(alias),
    path.resolve(__dirname, path.dirname(folder)),
  ]),
);
