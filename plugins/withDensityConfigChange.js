const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Folding or unfolding a phone changes its density, which would otherwise restart the activity. */
module.exports = function withDensityConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set([...attributes['android:configChanges'].split('|'), 'density']);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
