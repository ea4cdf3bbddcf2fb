const { existsSync } = require('node:fs');
const path = require('node:path');

/** Returns CHROMIUM_PATH, or the first Chromium or Chrome executable on PATH. */
function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

module.exports = { findChromium };
