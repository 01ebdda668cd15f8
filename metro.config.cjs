const { createMetroConfig } = require('./metro.shared.cjs');

module.exports = createMetroConfig(__dirname);
