const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require('expo/config-plugins');

/**
 * A Bluetooth keyboard that connects or sleeps changes the `navigation` configuration. Android recreates an
 * activity that does not declare that change, which would end a session in mid-song.
 */
function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
}

/**
 * expo-key-event focuses a view as large as the window, so the focus highlight would tint the whole session
 * after a pedal press. src/ui/Touchable.tsx draws the keyboard focus of controls instead.
 */
function withoutFocusHighlight(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:defaultFocusHighlightEnabled',
      value: 'false',
      targetApi: '26',
    });
    return stylesConfig;
  });
}

module.exports = function withPedalSupport(config) {
  return withoutFocusHighlight(withNavigationConfigChange(config));
};
