const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo finds the other workspaces by itself only on Node 22 and later.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.join(__dirname, '../..')] };
