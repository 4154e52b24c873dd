module.exports = require('@sevenish/app/app.config');
