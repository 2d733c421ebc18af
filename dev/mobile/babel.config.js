module.exports = require('@berthbook/mobile/babel.config');
