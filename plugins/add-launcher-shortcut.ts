// Android reads static shortcuts from the main activity, which a module's manifest does not declare.
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SHORTCUTS_METADATA = {
  $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/start_shortcuts' },
};

const withLauncherShortcut: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    Object.assign(mainActivity, { 'meta-data': [SHORTCUTS_METADATA] });
    return modConfig;
  });

export default withLauncherShortcut;
