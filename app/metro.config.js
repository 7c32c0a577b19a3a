const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const rules = join(__dirname, '../rules');

config.watchFolders = [...config.watchFolders, rules];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith('#rules/') ? join(rules, name.slice('#rules/'.length)) : name,
    platform,
  );

module.exports = config;
