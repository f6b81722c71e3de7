const path = require('node:path');

/** A bundled sound becomes an address with its name, so that the models can tell which one plays. */
module.exports = {
  process: (_, file) => ({ code: `module.exports = 'asset:///${path.basename(file)}';` }),
};
