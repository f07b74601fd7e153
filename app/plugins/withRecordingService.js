const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";
const PERMISSIONS = ["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_CONNECTED_DEVICE", "WAKE_LOCK", "POST_NOTIFICATIONS"];

/** Declares the Android foreground service that keeps a recording going while the screen is locked. */
module.exports = (config) => {
  const permitted = AndroidConfig.Permissions.withPermissions(
    config,
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );
  return withAndroidManifest(permitted, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter((service) => service.$["android:name"] !== SERVICE);
    application.service = [
      ...others,
      { $: { "android:name": SERVICE, "android:foregroundServiceType": "connectedDevice", "android:exported": "false" } },
    ];
    return mod;
  });
};
