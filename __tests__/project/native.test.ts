// Nothing native compiles without the platform SDKs. This runs the steps that
// come before, and holds both projects against their libraries' install guides.
import {XMLParser} from 'fast-xml-parser';
import {execFileSync, spawnSync} from 'node:child_process';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {languages} from '../../models';

const root = join(__dirname, '../..');
const read = path => fs.readFileSync(join(root, path), 'utf8');
const readPlist = name => plist.parse(read(`ios/DiveLogging/${name}`));
const parseXml = text =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(text, true);
const readXml = path => parseXml(read(`android/app/src/main/${path}`));

const firebase = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];
const nativeLibraries = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@invertase/react-native-apple-authentication',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-passkey',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];

describe('a copy of the project, with no publisher’s files', () => {
  let copy;
  const runNode = (script, ...options) =>
    execFileSync(
      process.execPath,
      [`node_modules/react-native/${script}`, ...options],
      {
        cwd: copy,
        encoding: 'utf8',
      },
    );
  const autolink = () => {
    const libraries = Object.values(
      JSON.parse(runNode('cli.js', 'config')).dependencies,
    );
    const linkedOn = platform =>
      libraries
        .filter(({platforms}) => platforms[platform])
        .map(({name}) => name)
        .sort();
    return {libraries, ios: linkedOn('ios'), android: linkedOn('android')};
  };

  beforeEach(() => {
    copy = fs.realpathSync(
      fs.mkdtempSync(join(tmpdir(), 'dive-logging-native-')),
    );
    const filter = path =>
      !/(\/(Pods|build|\.gradle|\.cxx)|Service-Info.plist|services.json)$/.test(
        path,
      );
    for (const path of [
      'ios',
      'android',
      'package.json',
      'app.json',
      'react-native.config.js',
    ]) {
      fs.cpSync(join(root, path), join(copy, path), {recursive: true, filter});
    }
    fs.symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  });
  afterEach(() => fs.rmSync(copy, {recursive: true}));

  test('links every native library but Firebase', () => {
    const {libraries, ios, android} = autolink();
    expect({ios, android}).toEqual({
      ios: nativeLibraries,
      android: nativeLibraries,
    });
    // React Native ships Folly prebuilt, so a pod that names it fails to install.
    const namesFolly = ({platforms}) => {
      const spec = fs.readFileSync(platforms.ios.podspecPath, 'utf8');
      return (
        /dependency "RCT-Folly"/.test(spec) &&
        !/(defined\?|respond_to\?)\(:?install_modules/.test(spec)
      );
    };
    expect(
      libraries.filter(({name}) => ios.includes(name)).filter(namesFolly),
    ).toEqual([]);
  });

  test('links Firebase on the system whose file is added', () => {
    fs.writeFileSync(join(copy, 'android/app/google-services.json'), '{}');
    expect(autolink()).toMatchObject({
      ios: nativeLibraries,
      android: [...nativeLibraries, ...firebase].sort(),
    });
    fs.writeFileSync(join(copy, 'ios/GoogleService-Info.plist'), '');
    expect(autolink().ios).toEqual(expect.arrayContaining(firebase));
  });

  test.each(['ios', 'android'])('generates the glue code for %s', platform => {
    runNode(
      'scripts/generate-codegen-artifacts.js',
      '-p',
      copy,
      '-t',
      platform,
      '-o',
      join(copy, 'glue'),
    );
    const files = fs
      .readdirSync(join(copy, 'glue'), {recursive: true})
      .join('\n');
    for (const spec of [
      /Permissions/,
      /ImageResizer/,
      /AsyncStorage/,
      /rnscreens/,
      /rnsvg/,
      /Clipboard/i,
      /KeepAwake/,
      /DateTimePicker/,
    ]) {
      expect(files).toMatch(spec);
    }
    expect(files).not.toMatch(/RNFB/);
  });

  test('an iOS release refuses a server that is not https, or not the passkeys’ domain', () => {
    const build = (CONFIGURATION, serverUrl, SERVER_HOST) => {
      fs.writeFileSync(
        join(copy, 'app.json'),
        JSON.stringify({serverUrl}, null, 2),
      );
      const SRCROOT = join(copy, 'ios');
      const env = {...process.env, SRCROOT, CONFIGURATION, SERVER_HOST};
      return spawnSync('sh', [join(SRCROOT, 'publisher-settings.sh')], {env})
        .status;
    };
    expect(build('Debug', 'http://localhost:4000', 'localhost')).toBe(0);
    expect(build('Release', 'http://localhost:4000', 'localhost')).toBe(1);
    expect(build('Release', 'https://dive.example', 'localhost')).toBe(1);
    expect(build('Release', 'https://dive.example', 'dive.example')).toBe(0);
  });
});

describe('iOS', () => {
  const info = readPlist('Info.plist');
  const prompts = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  test('explains Bluetooth, photos and the camera in each of the seven languages', () => {
    expect(prompts).toEqual(
      expect.arrayContaining([
        'NSBluetoothAlwaysUsageDescription',
        'NSBluetoothPeripheralUsageDescription',
        'NSCameraUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]),
    );
    expect(info.CFBundleLocalizations).toEqual(languages);
    for (const language of languages) {
      const lines = read(
        `ios/DiveLogging/${language}.lproj/InfoPlist.strings`,
      ).matchAll(/^"(\w+)" = "([^"]+)";$/gm);
      const texts = Object.fromEntries([...lines].map(line => line.slice(1)));
      expect(Object.keys(texts)).toEqual(prompts);
      expect(prompts.filter(key => texts[key] === info[key])).toEqual(
        language === 'en' ? prompts : [],
      );
    }
  });

  test('is entitled to profile links, passkeys and Sign in with Apple, and compiles the Bluetooth permission', () => {
    expect(readPlist('DiveLogging.entitlements')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': [
        'applinks:$(SERVER_HOST)',
        'webcredentials:$(SERVER_HOST)',
      ],
    });
    expect(read('ios/Podfile')).toContain("attributes['SERVER_HOST']");
    expect(read('ios/Podfile')).toContain("setup_permissions(['Bluetooth'])");
  });

  test('raises every pod target to the least iOS, and builds React from source for Firebase', () => {
    const podfile = read('ios/Podfile');
    expect(podfile).toMatch(
      /react_native_post_install[^]*pods_project\.targets[^]*TARGET'\] = min_ios_version_supported/,
    );
    const [withFirebase] = podfile.match(/^if .*GoogleService-Info[^]*?^end/m);
    expect(withFirebase).toContain("ENV['RCT_USE_PREBUILT_RNCORE'] = '0'");
  });

  test('opens https and divelogging: links, whether the app is running or not', () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      {CFBundleURLSchemes: ['divelogging']},
    ]);
    // With scenes, iOS hands a link to the scene's delegate and never to the app's.
    const [scene] = read('ios/DiveLogging/AppDelegate.swift').match(
      /^class SceneDelegate[^]*?^}/m,
    );
    expect(scene).toMatch(
      /connectionOptions\.urlContexts[^]*launchOptions\[\.url\] =[^]*launchOptions: launchOptions/,
    );
    expect(scene).toMatch(
      /connectionOptions\.userActivities[^]*launchOptions\[\.url\] =/,
    );
    expect(scene).toMatch(
      /continue userActivity[^}]*RCTLinkingManager\.application/,
    );
    expect(scene).toMatch(/openURLContexts[^]*RCTLinkingManager\.application/);
  });

  test('has a project whose files exist and reach the app', () => {
    const path = join(root, 'ios/DiveLogging.xcodeproj/project.pbxproj');
    const project = xcode.project(path).parseSync();
    const ours = Object.values(project.pbxFileReferenceSection())
      .map(file => file.path)
      .filter(file => file?.startsWith('DiveLogging/'));
    expect(
      ours.filter(file => !fs.existsSync(join(root, 'ios', file))),
    ).toEqual([]);
    expect(ours.filter(file => file.endsWith('.strings'))).toHaveLength(7);
    expect(
      project
        .pbxResourcesBuildPhaseObj()
        .files.map(({comment}) => comment.split(' ')[0]),
    ).toEqual(
      expect.arrayContaining([
        'Images.xcassets',
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
    for (const build of ['Debug', 'Release']) {
      expect(project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', build)).toBe(
        'DiveLogging/DiveLogging.entitlements',
      );
    }
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

describe('Android', () => {
  const {manifest} = readXml('AndroidManifest.xml');
  const {application} = manifest;

  test('asks for the location only before Android 12', () => {
    const declared = manifest['uses-permission'].map(
      ({name, maxSdkVersion, usesPermissionFlags, node}) =>
        [name.split('.').pop(), maxSdkVersion, usesPermissionFlags, node]
          .filter(Boolean)
          .join(' '),
    );
    expect(declared).toEqual([
      'INTERNET',
      'BLUETOOTH_SCAN neverForLocation',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH 30',
      'BLUETOOTH_ADMIN 30',
      'ACCESS_COARSE_LOCATION 30',
      'ACCESS_FINE_LOCATION 30',
      'WRITE_EXTERNAL_STORAGE remove',
    ]);
  });

  test('merged with its libraries’ manifests, declares each permission once, as Google Play demands', () => {
    const permissionsOf = source =>
      ['uses-permission', 'uses-permission-sdk-23'].flatMap(tag =>
        [source[tag] ?? []].flat().map(entry => ({...entry, tag})),
      );
    const libraries = [...nativeLibraries, ...firebase]
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => fs.existsSync(join(root, path)))
      .map(path => parseXml(read(path)).manifest);
    // Gradle fetches this one, so its entries are written out, for this version.
    expect(
      read('node_modules/react-native-ble-plx/android/build.gradle'),
    ).toContain('rxandroidble:1.17.2');
    const rxAndroidBle = {
      'uses-permission-sdk-23': [
        {name: 'android.permission.ACCESS_COARSE_LOCATION'},
        {name: 'android.permission.ACCESS_FINE_LOCATION'},
      ],
    };

    // The merger matches entries by tag and name, and the app's own come last and win.
    const merged = new Map(
      [...libraries, rxAndroidBle, manifest]
        .flatMap(permissionsOf)
        .map(entry => [`${entry.tag} ${entry.name}`, entry]),
    );
    const declared = [...merged.values()]
      .filter(({node}) => node !== 'remove')
      .map(({name, maxSdkVersion = ''}) =>
        `${name.split('.').pop()} ${maxSdkVersion}`.trim(),
      );
    expect(declared.sort()).toEqual([
      'ACCESS_COARSE_LOCATION 30',
      'ACCESS_FINE_LOCATION 30',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH 30',
      'BLUETOOTH_ADMIN 30',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('opens divelogging: links in the one running app', () => {
    expect(application.activity).toMatchObject({
      launchMode: 'singleTask',
      exported: 'true',
    });
    expect(application.activity['intent-filter']).toContainEqual({
      action: {name: 'android.intent.action.VIEW'},
      category: [
        {name: 'android.intent.category.DEFAULT'},
        {name: 'android.intent.category.BROWSABLE'},
      ],
      data: {scheme: 'divelogging'},
    });
  });

  test('claims the server’s /profile as a verified link, and no other page', () => {
    expect(
      application.activity['intent-filter'].filter(
        ({autoVerify}) => autoVerify === 'true',
      ),
    ).toMatchObject([
      {
        action: {name: 'android.intent.action.VIEW'},
        data: {scheme: 'https', host: '${serverHost}', path: '/profile'},
      },
    ]);
    expect(read('android/app/build.gradle')).toContain(
      'manifestPlaceholders["serverHost"] = new URI(serverUrl).host',
    );
  });

  test('keeps the newest link for a restarting app, and drops one that Recents replays', () => {
    const activity = read(
      'android/app/src/main/java/com/divelogging/app/MainActivity.kt',
    );
    expect(activity).toMatch(
      /fun onNewIntent[^}]*setIntent\(intent\)[^}]*super\.onNewIntent/,
    );
    expect(activity).toMatch(
      /LAUNCHED_FROM_HISTORY[^]*savedInstanceState != null[^]*setData\(null\)[^]*super\.onCreate/,
    );
  });

  test('offers the seven languages', () => {
    const {locale} = readXml(`res/${application.localeConfig.slice(1)}.xml`)[
      'locale-config'
    ];
    expect(locale.map(({name}) => name)).toEqual(languages);
  });

  test('keeps the logbook out of backups and transfers', () => {
    const rules = readXml(
      `res/${application.dataExtractionRules.slice(1)}.xml`,
    )['data-extraction-rules'];
    expect(application.allowBackup).toBe('false');
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules[way].exclude.map(({domain}) => domain)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  test('takes the maps key from the app’s own file, and never releases with the debug key', () => {
    const gradle = read('android/app/build.gradle');
    expect(application['meta-data'].name).toBe(
      'com.google.android.geo.API_KEY',
    );
    expect(gradle).toContain(
      `manifestPlaceholders["${application['meta-data'].value.slice(2, -1)}"]`,
    );
    expect(gradle).toContain('assets/googleMaps.json');
    expect(gradle).toMatch(
      /release \{\s+signingConfig signingConfigs\.release/,
    );
  });

  test('makes room for the keyboard, and survives being restored', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
    expect(
      read('android/app/src/main/java/com/divelogging/app/MainActivity.kt'),
    ).toContain('fragmentFactory = RNScreensFragmentFactory()');
  });
});
