import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { before, test } from "node:test";
import { APP_FOLDER } from "../scripts/expo.js";
import { expo, scratchFolder } from "./expoCli.js";

const root = scratchFolder();
const project = join(root, "app");
const read = (path) => readFileSync(join(project, path), "utf8");
const manifestTag = (name) => read("android/app/src/main/AndroidManifest.xml").match(new RegExp(`<[^<>]*"[\\w.]*\\.${name}"[^<>]*>`))?.[0] ?? "";

before(() => {
  for (const name of ["../package.json", "package.json", "app.config.js", "plugins", "assets"]) {
    cpSync(join(APP_FOLDER, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(APP_FOLDER, "node_modules"), join(project, "node_modules"));
  const { status, output } = expo(["prebuild", "--no-install"], { cwd: project });
  assert.equal(status, 0, output);
});

test("Android may use Bluetooth, and location only up to version 11", () => {
  assert.match(manifestTag("BLUETOOTH_SCAN"), /usesPermissionFlags="neverForLocation"/);
  assert.match(manifestTag("BLUETOOTH_CONNECT"), /^<uses-permission/);
  assert.match(manifestTag("ACCESS_FINE_LOCATION"), /maxSdkVersion="30"/);
});

test("Android records in a foreground service for a connected device", () => {
  assert.match(manifestTag("RNBackgroundActionsTask"), /^<service.*foregroundServiceType="connectedDevice"/);
  for (const name of ["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_CONNECTED_DEVICE", "WAKE_LOCK", "POST_NOTIFICATIONS"]) {
    assert.match(manifestTag(name), /^<uses-permission/, name);
  }
});

test("Android has the icon that the service's notification names", () => {
  const [, name] = readFileSync(join(APP_FOLDER, "src/platform/background.js"), "utf8").match(/taskIcon: \{ name: "(\w+)", type: "mipmap"/);
  assert.ok(existsSync(join(project, `android/app/src/main/res/mipmap-xhdpi/${name}.webp`)));
});

test("Android neither backs up nor transfers the app's data", () => {
  assert.match(manifestTag("MainApplication"), /allowBackup="false"/);
  assert.match(manifestTag("MainApplication"), /dataExtractionRules="@xml\/no_backup"/);
  assert.match(read("android/app/src/main/res/xml/no_backup.xml"), /<device-transfer>.*<exclude domain="file" path="\."/);
});

test("iOS stays connected in the background and explains Bluetooth in both languages", () => {
  const plist = read("ios/EmotionLearningStudy/Info.plist");
  assert.match(plist, /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>bluetooth-central<\/string>\s*<\/array>/);
  assert.match(plist, /<key>NSBluetoothAlwaysUsageDescription<\/key>\s*<string>The app uses Bluetooth/);
  assert.match(read("ios/EmotionLearningStudy/Supporting/de.lproj/InfoPlist.strings"), /NSBluetoothAlwaysUsageDescription"? = "Die App/);
});

test("iOS keeps the database's folder out of backups", () => {
  assert.match(read("ios/EmotionLearningStudy/AppDelegate.swift"), /appendingPathComponent\("SQLite"\)[^}]*isExcludedFromBackup = true/);
});
