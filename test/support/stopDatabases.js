module.exports = () => global.databases.stop();
