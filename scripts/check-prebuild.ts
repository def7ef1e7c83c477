// Generates both native projects in a temporary copy of the repository, and checks them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { ANDROID_WIDGET_NAMES, APP_GROUP_ID, APP_ID } from '@/constants/native';
import { FONT_FILES } from '@/plugins/font-files';
import { readNativeStrings } from '@/plugins/read-native-strings';

const ANDROID_MAIN = 'android/app/src/main';
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const XCODE_PROJECT = 'ios/Pinrow.xcodeproj/project.pbxproj';
const APP_INFO = 'ios/Pinrow/Info.plist';
const TARGET = 'targets/widget';
const FONT_FILE_NAMES = FONT_FILES.map((file) => path.basename(file));

let projectDirectory = '';

function copyRepository(): void {
  projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'pinrow-prebuild-'));
  const gitOptions = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  const files = execFileSync('git', gitOptions, { encoding: 'utf8' }).split('\0');
  for (const file of files.filter(fs.existsSync)) {
    fs.cpSync(file, path.join(projectDirectory, file));
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
}

function deleteCopy(): void {
  fs.rmSync(projectDirectory, { recursive: true, force: true });
}

function runTool(command: string, environment: Record<string, string> = {}): string {
  return execFileSync('npx', command.split(' '), {
    cwd: projectDirectory,
    env: { ...process.env, GOOGLE_SERVICES_JSON: '', GOOGLE_SERVICES_PLIST: '', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readText(file: string): string {
  return fs.readFileSync(path.join(projectDirectory, file), 'utf8');
}

function assertContains(file: string, expectedText: string): void {
  assert.ok(readText(file).includes(expectedText), `${file} does not contain ${expectedText}`);
}

function assertExists(file: string): void {
  assert.ok(fs.existsSync(path.join(projectDirectory, file)), `${file} does not exist`);
}

function listMatches(file: string, pattern: RegExp): string[] {
  return Array.from(readText(file).matchAll(pattern), (match) => match[1]).sort();
}

describe('prebuild without Firebase', () => {
  before(() => {
    copyRepository();
    runTool('expo prebuild --no-install');
  });
  after(deleteCopy);

  for (const name of Object.values(ANDROID_WIDGET_NAMES)) {
    test(`Android has a configurable, resizable ${name} with a preview`, () => {
      const providerFile = `${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`;

      assertContains(MANIFEST, `<receiver android:name=".widget.${name}" android:exported="false"`);
      assertContains(providerFile, `android:configure="${APP_ID}.WidgetConfigurationActivity"`);
      assertContains(providerFile, 'android:resizeMode="horizontal|vertical"');
      assertContains(providerFile, 'android:updatePeriodMillis="1800000"');
      assertExists(`${ANDROID_MAIN}/res/drawable/${name.toLowerCase()}_preview.png`);
    });
  }

  test('Android requests only the permissions that the app uses', () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;

    assert.deepEqual(listMatches(MANIFEST, pattern), ['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('Android backs up no data', () => {
    assertContains(MANIFEST, 'android:allowBackup="false"');
  });

  test('iOS describes only the permissions that the app uses', () => {
    const names = listMatches(APP_INFO, /<key>NS(\w+)UsageDescription</g);

    // expo-dev-client adds the local network prompt, and removes it from release builds.
    assert.deepEqual(names, ['Camera', 'LocalNetwork', 'PhotoLibrary']);
  });

  test('iOS has the extension target, linked with JavaScriptCore', () => {
    assertContains(XCODE_PROJECT, `PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widget;`);
    assertContains(XCODE_PROJECT, 'IPHONEOS_DEPLOYMENT_TARGET = 17.0;');
    assertContains(XCODE_PROJECT, 'JavaScriptCore.framework in Frameworks');
  });

  test('the app and the extension share the App Group, which is also their Keychain group', () => {
    assertContains('ios/Pinrow/Pinrow.entitlements', APP_GROUP_ID);
    assertContains('ios/.targets/PinrowWidgetExtension/generated.entitlements', APP_GROUP_ID);
    assertContains(`${TARGET}/Host/AppGroup.swift`, `"${APP_GROUP_ID}"`);
  });

  test('the extension has its script', () => {
    assertContains(`${TARGET}/assets/engine.js`, 'var pinrow=');
  });

  test('both platforms have every widget font', () => {
    for (const fileName of FONT_FILE_NAMES) {
      assertExists(`${ANDROID_MAIN}/assets/fonts/${fileName}`);
      assertExists(`${TARGET}/assets/${fileName}`);
      assertContains(`${TARGET}/Info.plist`, `<string>${fileName}</string>`);
    }
  });

  test('both platforms open links and the Google redirect', () => {
    for (const scheme of ['pinrow', APP_ID]) {
      assertContains(MANIFEST, `<data android:scheme="${scheme}"/>`);
      assertContains(APP_INFO, `<string>${scheme}</string>`);
    }
  });

  test('both platforms have their system text in every language', () => {
    for (const language of Object.keys(readNativeStrings())) {
      assertContains(`${ANDROID_MAIN}/res/values-b+${language}/strings.xml`, 'widget_smallwidget');
      assertContains(`ios/Pinrow/Supporting/${language}.lproj/InfoPlist.strings`, 'NSCamera');
      assertContains(`${TARGET}/assets/Localizable.xcstrings`, `"${language}": {`);
    }
  });

  test('Firebase is not linked', () => {
    const output = runTool('expo-modules-autolinking react-native-config --platform ios --json');

    assert.doesNotMatch(output, /@react-native-firebase/);
  });
});

describe('prebuild with Firebase', () => {
  before(() => {
    copyRepository();
    fs.writeFileSync(path.join(projectDirectory, 'google-services.json'), '{}');
    fs.writeFileSync(
      path.join(projectDirectory, 'GoogleService-Info.plist'),
      '<plist version="1.0"><dict/></plist>',
    );
    runTool('expo prebuild --no-install', {
      GOOGLE_SERVICES_JSON: './google-services.json',
      GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
    });
  });
  after(deleteCopy);

  test('Android applies the Crashlytics plugin', () => {
    assertContains('android/app/build.gradle', 'com.google.firebase.crashlytics');
  });

  test('iOS configures Firebase at launch', () => {
    assertContains('ios/Pinrow/AppDelegate.swift', 'FirebaseApp.configure()');
  });
});
