// Checks what can be checked of the native projects without their SDKs: that their version is the
// app's, that every package with native code is autolinked, and that code generation accepts its specs.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

const VERSION_PATTERN_BY_PATH = {
  'android/app/build.gradle': /versionName "(.+)"/g,
  'ios/Peakward.xcodeproj/project.pbxproj': /MARKETING_VERSION = (.+);/g,
};

const runNode = (args) => execFileSync(process.execPath, args, { encoding: 'utf8' });
const runAutolinking = (command, platform) =>
  JSON.parse(
    runNode(['node_modules/expo/bin/autolinking', ...[command, '--platform', platform, '--json']]),
  );

function listLinkedPackages(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

function hasNativeCode(name, platform) {
  const directory = `node_modules/${name}`;
  if (platform === 'android') return existsSync(`${directory}/android/build.gradle`);
  const podDirectories = [directory, `${directory}/ios`].filter(existsSync);
  return podDirectories.some((path) => readdirSync(path).some((file) => file.endsWith('.podspec')));
}

function checkVersions(expectedVersion) {
  for (const [path, pattern] of Object.entries(VERSION_PATTERN_BY_PATH)) {
    const versions = [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]);
    if (versions.length === 0 || versions.some((version) => version !== expectedVersion)) {
      throw new Error(`${path} has versions [${versions}]; package.json has ${expectedVersion}.`);
    }
  }
}

const manifest = JSON.parse(readFileSync('package.json'));
const packageNames = Object.keys(manifest.dependencies).filter((name) => name !== 'react-native');

checkVersions(manifest.version);
for (const platform of ['ios', 'android']) {
  const nativeNames = packageNames.filter((name) => hasNativeCode(name, platform));
  const linkedNames = listLinkedPackages(platform);
  const unlinkedNames = nativeNames.filter((name) => !linkedNames.includes(name));
  if (unlinkedNames.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
  runNode([
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', platform, '--outputPath', `build/codegen/${platform}`],
  ]);
  console.log(`${platform}: ${nativeNames.length} native packages are linked, and codegen ran`);
}
