const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['core', 'mobile', 'node_modules'].map((name) => path.join(__dirname, '../..', name));
// Babel inlines these settings, and Metro's cache key does not cover them.
config.cacheVersion = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));

module.exports = config;
