// Generates both native projects, and checks the caller-ID parts and the permissions in them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const MOBILE_DIRECTORY = join(import.meta.dirname, '../apps/mobile');
const APPLICATION_ID = 'com.example.realtor';

function runExpoTool(...commandArguments: string[]): string {
  return execFileSync('npx', commandArguments, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', APPLICATION_ID, APPLE_TEAM_ID: 'EXAMPLE000' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readProjectFile(path: string): string {
  return readFileSync(resolve(MOBILE_DIRECTORY, path), 'utf8');
}

function assertFileIncludes(path: string, expectedText: string): void {
  assert(readProjectFile(path).includes(expectedText), `${path} lacks ${expectedText}`);
}

function checkIosProject(): void {
  const projectPath = 'ios/Realtor.xcodeproj/project.pbxproj';
  assertFileIncludes(projectPath, 'CallDirectory.appex in Embed Foundation Extensions');
  assertFileIncludes(projectPath, `${APPLICATION_ID}.call-directory`);
  assertFileIncludes('targets/call-directory/Info.plist', 'com.apple.callkit.call-directory');
  assertFileIncludes('ios/Realtor/Realtor.entitlements', `group.${APPLICATION_ID}`);
  assertFileIncludes('ios/.targets/CallDirectory/generated.entitlements', `group.${APPLICATION_ID}`);
  assertFileIncludes('ios/Realtor/Supporting/ru.lproj/InfoPlist.strings', 'NSCameraUsageDescription');
  const linkedModules = runExpoTool('expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json');
  assert(linkedModules.includes('CallerIdModule'), 'CallerIdModule is not autolinked on iOS');
}

/** Returns the main manifests of the app and of every autolinked Expo module and React Native library. */
function readAndroidManifests(): string[] {
  const sourceDirectories = ['resolve', 'react-native-config']
    .map((command) => runExpoTool('expo-modules-autolinking', command, '--platform', 'android', '--json'))
    .flatMap((json) => [...json.matchAll(/"sourceDir":"([^"]+)"/g)].map(([, directory = '']) => directory));
  return [join(MOBILE_DIRECTORY, 'android/app'), ...sourceDirectories]
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map(readProjectFile);
}

function findGrantedPermissions(manifests: string[]): string[] {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (tag: string): string => /android:name="([^"]+)"/.exec(tag)?.[1] ?? tag;
  const blockedNames = new Set(tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName));
  return [...new Set(tags.map(getName)).difference(blockedNames)].sort();
}

function checkAndroidProject(): void {
  const manifests = readAndroidManifests();
  const serviceManifest = manifests.find((manifest) => manifest.includes('callerid.CallerIdService')) ?? '';
  assert.match(serviceManifest, /android\.permission\.BIND_SCREENING_SERVICE/);
  assert.match(serviceManifest, /android\.telecom\.CallScreeningService/);
  assert.deepEqual(
    findGrantedPermissions(manifests),
    readProjectFile('android-permissions.txt').trim().split('\n'),
  );
}

runExpoTool('expo', 'prebuild', '--clean', '--no-install');
checkIosProject();
checkAndroidProject();
console.log('The generated iOS and Android projects are as expected.');
