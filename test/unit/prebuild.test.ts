import { basename, dirname, parse as parsePath } from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { load as loadMarkup } from 'cheerio';
import { difference } from 'es-toolkit';
import plist from 'plist';
import { afterAll, describe, expect, test } from 'vitest';

import { PALETTES } from '@/constants/theme';

import { addMainProcessGuard } from '../../frontend/plugins/withMainProcessGuard';
import { createPrebuiltProject } from '../support/prebuiltProject';

const APPLICATION_ID = 'com.example.stash';
const APP_GROUPS = { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] };
const ANDROID_MODULES = ['keyboard-bridge', 'meme-keyboard', 'share-card'];

const project = await createPrebuiltProject({
  APPLICATION_ID,
  APPLE_TEAM_ID: 'TEAM123456',
  BUILD_NUMBER: '7',
});
afterAll(project.removeProject);

const { readText, listPaths } = project;
const readXml = (path) => loadMarkup(readText(path), { xml: true });
const readPlist = (path) => plist.parse(readText(path));
const readAll = (pattern) => listPaths(pattern).map(readText).join('\n');
const readModuleManifest = (moduleName) =>
  readXml(`modules/${moduleName}/android/src/main/AndroidManifest.xml`);
const listAttributes = (elements, name = 'android:name') =>
  elements.toArray().map(({ attribs }) => attribs[name]);
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));

describe('Android', () => {
  const appManifest = readXml('android/app/src/main/AndroidManifest.xml');
  const mainApplication = readAll('android/app/src/main/**/MainApplication.kt');

  test('the local modules are linked', async () => {
    const packageNames = (await project.listLinkedModules('android')).map((module) => module.packageName);

    expect(difference(ANDROID_MODULES, packageNames)).toEqual([]);
  });

  test('no camera, microphone or broad photo permission survives the manifest merge', async () => {
    const moduleManifests = (await project.listLinkedModules('android'))
      .flatMap((module) => module.projects)
      .flatMap(({ sourceDir }) => listPaths(`${sourceDir}/src/main/AndroidManifest.xml`).map(readXml));
    const declaredNames = [appManifest, ...moduleManifests].flatMap((manifest) =>
      listAttributes(manifest('uses-permission')),
    );
    const removedNames = listAttributes(appManifest('uses-permission[tools\\:node=remove]'));

    expect([...new Set(difference(declaredNames, removedNames))].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  test('the storage permissions end before Android 13', () => {
    const permissions = appManifest('uses-permission[android\\:name$=EXTERNAL_STORAGE]');

    expect(listAttributes(permissions, 'android:maxSdkVersion')).toEqual(['32', '32']);
  });

  test('files are kept out of backups and device transfers', () => {
    expect(appManifest('application').attr()).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('only the main process loads React Native', () => {
    expect(listMatches(mainApplication, /super\.(\w+)\(\w*\)\s+if \(!isMainProcess\) return/g)).toEqual(
      listMatches(mainApplication, /override fun (\w+)/g),
    );
    expect(mainApplication).toMatch(
      /val isMainProcess.*if \(!isMainProcess\) return.*loadReactNative\(this\)/s,
    );
  });

  test('a second prebuild adds no second process guard', () => {
    expect(addMainProcessGuard(mainApplication)).toBe(mainApplication);
  });

  test('the process guard fails the prebuild when the template has changed', () => {
    expect(() => addMainProcessGuard('class MainApplication')).toThrow(
      'Expected one "override fun onCreate()"',
    );
  });

  test('the keyboard is an input method in its own process', () => {
    const service = readModuleManifest('meme-keyboard')('service');

    expect(service.attr()).toMatchObject({
      'android:permission': 'android.permission.BIND_INPUT_METHOD',
      'android:process': ':keyboard',
    });
    expect(listAttributes(service.find('action'))).toEqual(['android.view.InputMethod']);
    expect(listAttributes(service.find('meta-data'))).toEqual(['android.view.im']);
  });

  test('the keyboard’s file provider is private and shares its process', () => {
    expect(readModuleManifest('meme-keyboard')('provider').attr()).toMatchObject({
      'android:authorities': expect.stringContaining('${applicationId}.'),
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'android:process': ':keyboard',
    });
  });

  test.each([
    ['SEND', ['text/plain', 'image/*', 'video/*']],
    ['SEND_MULTIPLE', ['image/*', 'video/*']],
  ])('the share card receives %s', (action, mimeTypes) => {
    const activity = readModuleManifest('share-card')('activity[android\\:exported=true]');
    const intentFilter = activity.find(`action[android\\:name="android.intent.action.${action}"]`).parent();

    expect(listAttributes(intentFilter.find('category'))).toEqual(['android.intent.category.DEFAULT']);
    expect(listAttributes(intentFilter.find('data'), 'android:mimeType')).toEqual(mimeTypes);
  });

  test.each(ANDROID_MODULES)('every class that %s registers exists', (moduleName) => {
    const [namespace] = listMatches(
      readAll(`modules/${moduleName}/android/build.gradle*`),
      /namespace\W+([\w.]+)/g,
    );
    const registeredNames = [
      ...listAttributes(readModuleManifest(moduleName)('activity, service, provider, receiver')),
      ...(JSON.parse(readText(`modules/${moduleName}/expo-module.config.json`)).android?.modules ?? []),
    ].map((name) => (name.startsWith('.') ? namespace + name : name));
    const declaredNames = listPaths(`modules/${moduleName}/**/*.kt`)
      .map(readText)
      .flatMap((source) =>
        listMatches(source, /^class (\w+)/gm).map((name) => `${/^package (\S+)/m.exec(source)[1]}.${name}`),
      );

    expect(registeredNames).not.toEqual([]);
    expect(difference(registeredNames, declaredNames)).toEqual([]);
  });

  test.each(['meme-keyboard', 'share-card'])('every resource that %s names exists', (moduleName) => {
    const sourceDirectory = `modules/${moduleName}/android/src/main`;
    const xmlText = readAll(`${sourceDirectory}/**/*.xml`);
    const referencedNames = [
      ...listMatches(xmlText, /[">]@(\w+)\/([\w.]+)/g),
      ...listMatches(readAll(`${sourceDirectory}/**/*.kt`), /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ];
    const definedNames = [
      ...listPaths(`${sourceDirectory}/res/*/*`).map(
        (path) => `${basename(dirname(path)).split('-')[0]}/${parsePath(path).name}`,
      ),
      ...listMatches(readAll(`${sourceDirectory}/res/values/*.xml`), /<(\w+) name="([\w.]+)"/g),
      ...listMatches(xmlText, /"@\+(id)\/(\w+)/g),
    ];

    expect(referencedNames).not.toEqual([]);
    expect(difference(referencedNames, definedNames)).toEqual([]);
  });

  test.each([
    ['values', PALETTES.light],
    ['values-night', PALETTES.dark],
  ])('the share card’s colors in %s are the theme’s', (directoryName, palette) => {
    const xmlText = readText(
      `modules/share-card/android/src/main/res/${directoryName}/share_card_colors.xml`,
    );
    const colors = listMatches(xmlText, /"share_card_(\w+)">(#\w+)/g);

    expect(colors).toContain(`page/${palette.page}`);
    expect(palette).toMatchObject(Object.fromEntries(colors.map((color) => color.split('/'))));
  });
});

describe('iOS', () => {
  const { objects } = parseXcodeProject(readText('ios/Quipstash.xcodeproj/project.pbxproj'));
  const targets = Object.values(objects)
    .filter((object) => object.isa === 'PBXNativeTarget')
    .map((target) => {
      const configurations = objects[target.buildConfigurationList].buildConfigurations.map(
        (id) => objects[id],
      );
      return { ...target, settings: configurations.find(({ name }) => name === 'Release').buildSettings };
    });
  const findTarget = (bundleId) =>
    targets.find(({ settings }) => settings.PRODUCT_BUNDLE_IDENTIFIER === bundleId);
  const appInfo = readPlist('ios/Quipstash/Info.plist');

  test('the app has the App Group', () => {
    expect(readPlist(`ios/${findTarget(APPLICATION_ID).settings.CODE_SIGN_ENTITLEMENTS}`)).toEqual(
      APP_GROUPS,
    );
  });

  test('the app asks only for photos, in its own words', () => {
    const usageEntries = Object.entries(appInfo).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Quipstash /),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Quipstash /),
    });
  });

  test('the background task is permitted', () => {
    expect(appInfo.UIBackgroundModes).toContain('processing');
    expect(appInfo.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  });

  test('the bridge module is linked under the name of its class', async () => {
    const bridge = (await project.listLinkedModules('apple')).find(
      ({ packageName }) => packageName === 'keyboard-bridge',
    );

    expect(readAll('modules/keyboard-bridge/ios/*.swift')).toContain(
      `class ${bridge.modules[0].class}: Module`,
    );
  });

  describe.each([
    ['keyboard', 'com.apple.keyboard-service'],
    ['share', 'com.apple.share-services'],
  ])('the %s extension', (name, extensionPoint) => {
    const target = findTarget(`${APPLICATION_ID}.${name}`);

    test('is embedded in the app', () => {
      const embeddedProducts = findTarget(APPLICATION_ID)
        .buildPhases.map((id) => objects[id])
        .filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
        .flatMap((phase) => phase.files.map((id) => objects[id].fileRef));

      expect(embeddedProducts).toContain(target.productReference);
    });

    test('has the app’s name, team, versions and minimum system', () => {
      expect(target.settings).toMatchObject({
        INFOPLIST_KEY_CFBundleDisplayName: 'Quipstash',
        DEVELOPMENT_TEAM: 'TEAM123456',
        MARKETING_VERSION: appInfo.CFBundleShortVersionString,
        CURRENT_PROJECT_VERSION: Number(appInfo.CFBundleVersion),
        IPHONEOS_DEPLOYMENT_TARGET: findTarget(APPLICATION_ID).settings.IPHONEOS_DEPLOYMENT_TARGET,
      });
    });

    test('has the App Group', () => {
      expect(readPlist(`ios/${target.settings.CODE_SIGN_ENTITLEMENTS}`)).toEqual(APP_GROUPS);
    });

    test('names its extension point and a class that exists', () => {
      const { NSExtension } = readPlist(`ios/${target.settings.INFOPLIST_FILE}`);
      const className = NSExtension.NSExtensionPrincipalClass.replace('$(PRODUCT_MODULE_NAME).', '');

      expect(NSExtension.NSExtensionPointIdentifier).toBe(extensionPoint);
      expect(readAll(`targets/${name}/**/*.swift`)).toContain(`class ${className}:`);
    });

    test('compiles its own directory and the shared one', () => {
      const directoryNames = target.fileSystemSynchronizedGroups.map((id) => objects[id].path);

      expect(directoryNames).toEqual([name, '_shared']);
    });
  });

  test('the keyboard offers Full Access', () => {
    const { NSExtensionAttributes } = readPlist('targets/keyboard/Info.plist').NSExtension;

    expect(NSExtensionAttributes.RequestsOpenAccess).toBe(true);
  });

  test('the share card is offered for links, text, pictures and videos', () => {
    const { NSExtensionAttributes } = readPlist('targets/share/Info.plist').NSExtension;

    expect(NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsImageWithMaxCount: 100,
      NSExtensionActivationSupportsMovieWithMaxCount: 100,
    });
  });

  test('the extensions’ colors are the theme’s', () => {
    const colorPattern = /let (\w+) = makeColor\(light: 0x(\w+), dark: 0x(\w+)\)/g;

    expect(listMatches(readText('targets/_shared/Palette.swift'), colorPattern)).toEqual(
      Object.keys(PALETTES.light).map((role) =>
        `${role}/${PALETTES.light[role]}/${PALETTES.dark[role]}`.replaceAll('#', ''),
      ),
    );
  });
});
