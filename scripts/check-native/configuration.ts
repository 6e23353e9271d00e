import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import mobilePackage from '../../apps/mobile/package.json' with { type: 'json' };
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli.ts';

/** Exactly the permissions that the app declares, with what uses each. */
const PERMISSION_USES: Record<string, string> = {
  'android.permission.ACCESS_NETWORK_STATE': 'the connectivity service',
  'android.permission.ACCESS_WIFI_STATE': 'the connectivity service',
  'android.permission.CAMERA': 'photographing a page',
  'android.permission.INTERNET': 'sync',
  'android.permission.VIBRATE': 'the haptics service',
  NSCameraUsageDescription: 'photographing a page',
  NSLocalNetworkUsageDescription: 'a server on the local network',
  NSPhotoLibraryUsageDescription: 'App Store review of an app that links PhotoKit; it is never requested',
};
/** Declared by androidx.biometric, a Maven dependency of expo-secure-store, whose manifest is not in node_modules. */
const MAVEN_PERMISSIONS = ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'];
const LIBRARY_MANIFEST_GLOB = '{.,../..}/node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

interface AndroidManifest {
  'uses-permission': { $: { 'android:name': string } }[];
  application: { service?: { $: { 'android:name': string; 'android:foregroundServiceType'?: string } }[] }[];
}

interface IntrospectedConfig {
  locales: Record<string, string>;
  android: { blockedPermissions: string[] };
  _internal: {
    modResults: {
      ios: { infoPlist: { UIBackgroundModes?: string[] } };
      android: { manifest: { manifest: AndroidManifest } };
    };
  };
}

/** Returns the permissions that Gradle merges in from libraries, which introspection does not show. */
function readLibraryPermissions(): string[] {
  return globSync(LIBRARY_MANIFEST_GLOB, { cwd: MOBILE_DIRECTORY }).flatMap((manifestPath) => {
    const manifest = readFileSync(path.join(MOBILE_DIRECTORY, manifestPath), 'utf8');
    return manifest.match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [];
  });
}

function getAndroidPermissions(config: IntrospectedConfig): string[] {
  const { manifest } = config._internal.modResults.android.manifest;
  const appPermissions = manifest['uses-permission'].map((element) => element.$['android:name']);
  return [...new Set([...appPermissions, ...readLibraryPermissions(), ...MAVEN_PERMISSIONS])].filter(
    (permission) => !config.android.blockedPermissions.includes(permission),
  );
}

/** The app plays no audio in the background, and has no other use for a foreground service. */
function checkForegroundServices(config: IntrospectedConfig): string[] {
  return config._internal.modResults.android.manifest.manifest.application
    .flatMap(({ service = [] }) => service)
    .filter((element) => element.$['android:foregroundServiceType'] !== undefined)
    .map((element) => `The manifest has the unused foreground service ${element.$['android:name']}`);
}

function checkTranslations(config: IntrospectedConfig, usageKeys: readonly string[]): string[] {
  return Object.values(config.locales).flatMap((localePath) => {
    const { ios }: { ios: object } = JSON.parse(
      readFileSync(path.join(MOBILE_DIRECTORY, localePath), 'utf8'),
    );
    return usageKeys.filter((key) => !(key in ios)).map((key) => `${localePath} has no text for ${key}`);
  });
}

/** Applies the config plugins, and returns the problems of the native configuration that results. */
export async function checkConfiguration(): Promise<string[]> {
  const config: IntrospectedConfig = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const { infoPlist } = config._internal.modResults.ios;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const permissions = [...getAndroidPermissions(config), ...usageKeys];
  console.log(`Permissions: ${permissions.join(', ')}`);

  return [
    ...permissions
      .filter((permission) => !(permission in PERMISSION_USES))
      .map((permission) => `${permission} is not in PERMISSION_USES; add its use or remove it in app.json`),
    ...Object.entries(PERMISSION_USES)
      .filter(([permission]) => !permissions.includes(permission))
      .map(([permission, use]) => `${permission} is not declared, and is needed for ${use}`),
    ...(infoPlist.UIBackgroundModes ?? []).map((mode) => `UIBackgroundModes has the unused mode "${mode}"`),
    ...checkForegroundServices(config),
    ...checkTranslations(config, usageKeys),
    // The SQLite builds of the tests and the preview always have FTS5, so no test detects this.
    ...(mobilePackage['op-sqlite']?.fts5 ? [] : ['op-sqlite.fts5 must be true in apps/mobile/package.json']),
  ];
}
