const path = require('node:path');

const { getConfig } = require('expo/config');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = getConfig(repositoryRoot, { skipPlugins: true, isPublicConfig: true }).exp;
