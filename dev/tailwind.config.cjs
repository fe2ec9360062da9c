const path = require('node:path');

const frontendConfig = require('../frontend/tailwind.config.cjs');

module.exports = {
  ...frontendConfig,
  content: [...frontendConfig.content, path.join(__dirname, 'app/**/*.tsx')],
};
