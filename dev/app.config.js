const { getConfig } = require('expo/config');
const path = require('node:path');

// Only path-free fields are taken: relative paths would resolve against dev/.
const { name, slug, scheme, userInterfaceStyle } = getConfig(path.resolve(__dirname, '..'), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
