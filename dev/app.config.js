// Native settings come from the root's config when the development build is compiled.
const { name, slug, scheme, version, userInterfaceStyle, extra } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
};
