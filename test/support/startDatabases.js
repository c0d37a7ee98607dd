/* eslint-env node */
const {require: requireTypeScript} = require('tsx/cjs/api');

module.exports = async () => {
  const {startDatabases} = requireTypeScript('../../dev/stack/startDatabases.ts', __filename);
  global.databases = await startDatabases();
};
