/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'DaybraidWatch',
  displayName: 'Daybraid',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#A3B2FF' },
  frameworks: ['WatchConnectivity'],
};
