const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require("expo/config-plugins");

const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"].map((domain) => `<exclude domain="${domain}" path="." />`).join("");
const ANDROID_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE_DATABASE = `    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("SQLite")
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? databaseFolder.setResourceValues(noBackup)

`;

// From Android 12 on, allowBackup="false" no longer stops a transfer to another phone.
function withAndroidRules(config) {
  const withFile = withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, "no_backup.xml"), ANDROID_RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withFile, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:dataExtractionRules"] = "@xml/no_backup";
    return mod;
  });
}

function withIosExclusion(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error("The AppDelegate has no launch method in which to exclude the database from backups.");
    if (!contents.includes(EXCLUDE_DATABASE)) mod.modResults.contents = contents.replace(LAUNCH, (launch) => launch + EXCLUDE_DATABASE);
    return mod;
  });
}

/** Keeps the database, which holds health data, out of the phone's backups. */
module.exports = (config) => withIosExclusion(withAndroidRules(config));
