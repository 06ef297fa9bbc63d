const { plugins, locales, android, ...releaseConfig } = require('../app.config');

// Native projects are generated from the root configuration, so its build settings are omitted.
module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: android.package },
};
