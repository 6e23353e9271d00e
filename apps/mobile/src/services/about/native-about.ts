import { File } from 'expo-file-system';

import type { About } from './about.ts';
import { getLicensesUri } from './license-asset.ts';

export const about: About = {
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  loadLicenses: async () => JSON.parse(await new File(await getLicensesUri()).text()),
};
