const path = require('node:path');
const { createMetroConfig } = require('../metro.shared.cjs');

const config = createMetroConfig(__dirname);
// The default watches only the npm workspaces, so edits to src/ and App.tsx would not reload.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
