const createTargetConfig = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'widget',
  name: 'AccalmieWidget',
  bundleIdentifier: '.widget',
  // The first version with controls.
  deploymentTarget: '18.0',
});
