// React Compiler adds about 30% to a feature's bytecode. These have no long list and no gesture to
// keep smooth, and leaving them out keeps the release bundle within its size limit.
const UNCOMPILED_FEATURES =
  /features[\\/](account|alerts|auth|journal|onboarding|scanner|scheduling)[\\/]/;

module.exports = (api) => {
  api.cache(true);
  const sources = (filename) => !UNCOMPILED_FEATURES.test(filename);
  return { presets: [['babel-preset-expo', { 'react-compiler': { sources } }]] };
};
