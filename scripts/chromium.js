const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to where it is.');

/** How Playwright starts this machine's own Chromium, with its calls home turned off. */
exports.launchOptions = {
  executablePath,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
