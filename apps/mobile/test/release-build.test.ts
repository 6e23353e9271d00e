import { buildLicenses } from '../licenses/build-licenses.cjs';
import { checkReleaseSettings } from '../release-settings.cjs';

describe('the settings of a release build', () => {
  const SETTINGS = {
    EXPO_PUBLIC_API_URL: 'https://setlist.example',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://setlist.example/privacy',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@setlist.example',
  };

  test('are accepted when all are set', () => {
    expect(() => checkReleaseSettings(SETTINGS)).not.toThrow();
  });

  test.each(Object.keys(SETTINGS))('are refused without %s, by name', (name) => {
    expect(() => checkReleaseSettings({ ...SETTINGS, [name]: undefined })).toThrow(`${name}: must be`);
  });
});

describe('the licenses', () => {
  const licenses = buildLicenses();
  const getText = (name: string) => licenses.find((component) => component.name === name).text;

  test('each have a text', () => {
    expect(licenses.filter(({ text }) => text.length < 400)).toEqual([]);
  });

  test('include no GPL component', () => {
    expect(licenses.filter(({ license }) => license.includes('GPL'))).toEqual([]);
  });

  test.each([
    ['@expo-google-fonts/inter', 'SIL Open Font License'],
    ['pdfjs-dist', 'LICENSE_JBIG2'],
    ['pdfjs-dist', 'LICENSE_OPENJPEG'],
    ['pdfjs-dist', 'LICENSE_FOXIT'],
  ])('of %s include %s', (name, expected) => {
    expect(getText(name)).toContain(expected);
  });

  test('of a package with no license file name its author in the standard text', () => {
    expect(getText('expo-router')).toMatch(/^MIT License\n\nCopyright \(c\) 650 Industries/);
  });
});
