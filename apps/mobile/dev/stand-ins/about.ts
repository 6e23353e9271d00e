import type { About } from '../../src/services/about/about.ts';
import { getLicensesUri } from '../../src/services/about/license-asset.ts';

export const about: About = {
  privacyPolicyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
  loadLicenses: async () => (await fetch(await getLicensesUri())).json(),
};
