const { createMetroConfig } = require('@berthbook/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
