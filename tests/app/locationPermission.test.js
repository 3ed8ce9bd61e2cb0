import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PLATFORM } from './support/hardware/hardware.js';

const ROOT = path.resolve(__dirname, '../..');

const readJsonFrom = (program, ...args) =>
  JSON.parse(
    execFileSync(process.execPath, [path.join(ROOT, 'node_modules', program), ...args, '--json'], {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: Infinity,
    })
  );

/** The files under a folder, and none if it does not exist. */
const filesIn = (folder, name) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .filter((file) => name.test(file))
    .map((file) => path.join(folder, file));

const filesThatMatch = (files, pattern) =>
  files.filter((file) => pattern.test(readFileSync(file, 'utf8')));

/** The folders of the libraries whose native code a build of this platform takes in. */
const linkedLibraries = () => {
  const ask = (command) =>
    readJsonFrom(
      'expo/bin/autolinking',
      command,
      '--platform',
      PLATFORM === 'ios' && command === 'search' ? 'apple' : PLATFORM
    );
  return [
    ...Object.values(ask('search')).map((library) => library.path),
    ...Object.values(ask('react-native-config').dependencies).map(({ root }) => root),
  ];
};

const generated = () =>
  readJsonFrom('expo/bin/cli', 'config', '--type', 'introspect')._internal.modResults[PLATFORM];

const CHECKS = {
  ios: {
    'Info.plist explains Face ID and nothing else, so iOS could grant no location': () => {
      const { infoPlist } = generated();
      const purposes = Object.keys(infoPlist).filter((key) => /UsageDescription/.test(key));
      expect(purposes).toEqual(['NSFaceIDUsageDescription']);
      expect(infoPlist.UIBackgroundModes ?? []).not.toContain('location');
    },
    "no library's native code asks for the location": () => {
      const files = linkedLibraries().flatMap((folder) =>
        ['ios', 'apple'].flatMap((name) => filesIn(path.join(folder, name), /\.(swift|mm?)$/))
      );
      expect(files.length).toBeGreaterThan(100);
      expect(filesThatMatch(files, /CLLocationManager/)).toEqual([]);
    },
  },
  android: {
    'the manifest asks for no location, and removes any that a library adds': () => {
      const location = generated()
        .manifest.manifest['uses-permission'].map(({ $ }) => $)
        .filter((permission) => /LOCATION/.test(permission['android:name']));
      expect(location.map((permission) => permission['tools:node'])).toEqual([
        'remove',
        'remove',
        'remove',
      ]);
    },
    "no library's own manifest asks for the location": () => {
      const manifests = linkedLibraries().flatMap((folder) =>
        filesIn(path.join(folder, 'android'), /AndroidManifest\w*\.xml$/)
      );
      expect(filesThatMatch(manifests, /POST_NOTIFICATIONS/)).not.toEqual([]);
      expect(filesThatMatch(manifests, /permission\.\w*LOCATION/)).toEqual([]);
    },
  },
};

test.each(Object.entries(CHECKS[PLATFORM]))('%s', (_, check) => check());

test("the app's own code uses no location API", () => {
  const files = ['src', 'rules'].flatMap((folder) => filesIn(path.join(ROOT, folder), /\.js$/));
  expect(files.length).toBeGreaterThan(100);
  const api = /geolocation|expo-location|getCurrentPosition|watchPosition|PermissionsAndroid/i;
  expect(filesThatMatch(files, api)).toEqual([]);
});
