const productionConfig = require('../app.config');

// Config plugins apply to native builds, which always use the root project.
module.exports = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  android: {package: productionConfig.android.package},
  web: {favicon: '../assets/icon.png'},
  plugins: [],
};
