const { z } = require('zod');

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/, error: "must be the server's address" }),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: z.url({
    protocol: /^https$/,
    error: 'must be the https:// address of your privacy policy',
  }),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email('must be the email address that users write to'),
});

/** Throws one error that names every variable of `environment` that a release bundle needs and lacks. */
function checkReleaseSettings(environment) {
  const { error } = releaseSettingsSchema.safeParse(environment);
  if (!error) return;
  const problems = error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`);
  throw new Error(
    ['A release build needs these environment variables (docs/building-for-a-phone.md):', ...problems].join(
      '\n',
    ),
  );
}

module.exports = { checkReleaseSettings };
