const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** music-metadata and its helpers export only ES modules, which Metro reaches by `import`. */
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    conditions: /^(music-metadata|strtok3)/.test(request) ? ['import'] : options.conditions,
  });
