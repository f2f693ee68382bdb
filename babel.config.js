const path = require('node:path');

// Expo's `experiments.reactCompiler` would override the module transform in metro.config.js.
const reactCompiler = {
  // A function, because Metro also loads this configuration without a filename.
  test: (filename) => filename?.startsWith(path.join(__dirname, 'src')) ?? false,
  plugins: ['babel-plugin-react-compiler'],
};

module.exports = (api) => {
  api.cache(true);
  return { presets: ['babel-preset-expo'], overrides: [reactCompiler] };
};
