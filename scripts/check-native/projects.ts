import { globSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtempDisposable } from 'node:fs/promises';
import path from 'node:path';
import { IOSConfig } from 'expo/config-plugins';
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli.ts';

const APP_IDENTIFIER = 'org.check.setlist';
const PUBLIC_URL = 'https://setlist.example';
const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'locales', 'package.json', 'plugins'];
const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';
/** Each entry is a glob in the generated projects, and a pattern that all of its files must match. */
const EXPECTED_CONTENTS: [glob: string, pattern: RegExp][] = [
  ['android/app/build.gradle', new RegExp(`applicationId '${APP_IDENTIFIER}'`)],
  ['android/app/src/main/AndroidManifest.xml', /"io\.sentry\.anr\.enable" android:value="false"/],
  // Android's backup holds no database, page image or credential.
  ['android/app/src/main/AndroidManifest.xml', /fullBackupContent="@xml\/secure_store_backup_rules"/],
  [
    'android/app/src/main/AndroidManifest.xml',
    /dataExtractionRules="@xml\/secure_store_data_extraction_rules"/,
  ],
  // Other apps offer this one for a PDF or another file only with these.
  ['android/app/src/main/AndroidManifest.xml', /android:mimeType="application\/\*"/],
  ['ios/expo-sharing-extension/Info.plist', /NSExtensionActivationSupportsFileWithMaxCount/],
  [
    'ios/*.xcodeproj/project.pbxproj',
    new RegExp(`IDENTIFIER = "?${APP_IDENTIFIER}\\.expo-sharing-extension`),
  ],
  ['ios/*/*.entitlements', new RegExp(`>group\\.${APP_IDENTIFIER}<`)],
  // An invite opens in the app. Every other page of PUBLIC_URL stays in the browser.
  [
    'ios/ChordSheetSetlist/*.entitlements',
    /associated-domains<\/key>\s*<array>\s*<string>applinks:setlist\.example</,
  ],
  [
    'android/app/src/main/AndroidManifest.xml',
    /autoVerify="true"[^>]*>\s*<action [^>]*VIEW"\/>\s*<data android:scheme="https" android:host="setlist\.example" android:pathPrefix="\/join\/"/,
  ],
  // The reason for using the app group's UserDefaults.
  [`ios/*/${PRIVACY_MANIFEST_NAME}`, />1C8F\.1</],
  [`ios/expo-sharing-extension/${PRIVACY_MANIFEST_NAME}`, /NSPrivacyAccessedAPICategoryUserDefaults/],
  // Without each of these, react-native-audio-api's build downloads binaries that have no checksum.
  ['android/gradle.properties', /^disableAudioapiFFmpeg=true$/m],
  ['android/gradle.properties', /^disableAudioapiStaticExternalLibs=true$/m],
  ['ios/Podfile', /^ENV\['DISABLE_AUDIOAPI_FFMPEG'\] = '1'$/m],
  ['ios/Podfile', /^ENV\['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'\] = '1'$/m],
  // Without it, screen options cannot change the status bar.
  ['ios/ChordSheetSetlist/Info.plist', /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/],
];

function checkContents(projectDirectory: string): string[] {
  return EXPECTED_CONTENTS.flatMap(([glob, pattern]) => {
    const filePaths = globSync(glob, { cwd: projectDirectory });
    if (filePaths.length === 0) return [`The generated projects have no ${glob}`];
    return filePaths
      .filter((filePath) => !pattern.test(readFileSync(path.join(projectDirectory, filePath), 'utf8')))
      .map((filePath) => `The generated ${filePath} does not match ${pattern}`);
  });
}

function checkPrivacyManifests(projectDirectory: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const resourcePhases: Record<string, { files: { comment: string }[] } | undefined> =
    project.hash.project.objects.PBXResourcesBuildPhase;
  return IOSConfig.Target.getNativeTargets(project).flatMap(([, { name, buildPhases }]) => {
    const phaseReferences: { value: string }[] = buildPhases;
    const manifestCount = phaseReferences
      .flatMap(({ value }) => resourcePhases[value]?.files ?? [])
      .filter(({ comment }) => comment.startsWith(PRIVACY_MANIFEST_NAME)).length;
    return manifestCount === 1
      ? []
      : [`The iOS target ${name} has ${manifestCount} privacy manifests, not 1`];
  });
}

/** Generates the Xcode and Gradle projects from a copy of the app's configuration, and returns their problems. */
export async function checkProjects(): Promise<string[]> {
  // The copy is inside the workspace, so that it resolves the same packages.
  const parentDirectory = path.join(MOBILE_DIRECTORY, '.expo');
  await mkdir(parentDirectory, { recursive: true });
  await using directory = await mkdtempDisposable(path.join(parentDirectory, 'prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(directory.path, name), { recursive: true });
  }
  await runExpo(['prebuild', directory.path, '--no-install'], { APP_IDENTIFIER, PUBLIC_URL });
  return [...checkContents(directory.path), ...checkPrivacyManifests(directory.path)];
}
