const { existsSync } = require('node:fs');
const path = require('node:path');

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name))
  )
  .find(existsSync);

/** Undefined leaves the choice to Playwright. */
exports.chromiumPath = process.env.CHROMIUM ?? onPath;
