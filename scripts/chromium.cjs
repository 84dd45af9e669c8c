const { existsSync } = require('node:fs');
const path = require('node:path');

/** Undefined leaves Playwright to use its own build. */
const chromiumOnPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder => ['chromium', 'chromium-browser'].map(name => path.join(folder, name)))
  .find(existsSync);

module.exports = { chromiumOnPath };
