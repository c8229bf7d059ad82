const createTargetConfig = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'watch',
  name: 'AccalmieWatch',
  bundleIdentifier: '.watch',
  deploymentTarget: '11.0',
  icon: '../../assets/icons/icon.png',
});
