const createTargetConfig = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'watch-widget',
  name: 'AccalmieWatchWidget',
  bundleIdentifier: '.watch.widget',
  // The first version with interactive complications.
  deploymentTarget: '11.0',
});
