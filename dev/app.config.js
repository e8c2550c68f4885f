const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: app } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

/** The app's own config, plus the browser. Native projects are only ever generated from the root. */
module.exports = {
  name: app.name,
  slug: app.slug,
  version: app.version,
  scheme: app.scheme,
  experiments: app.experiments,
  ios: app.ios,
  android: { package: app.android.package },
  platforms: [...app.platforms, 'web'],
  web: { favicon: path.resolve(__dirname, '..', app.icon) },
};
