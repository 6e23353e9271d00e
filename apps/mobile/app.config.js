/** The share extension and its app group follow `identifier`. */
function applyIdentifier(config, identifier) {
  if (!identifier) return config;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: identifier },
    android: { ...config.android, package: identifier },
  };
}

/** Opens the invites of `publicUrl` in the app. Neither system verifies a link without TLS. */
function applyInviteLinks(config, publicUrl) {
  if (!publicUrl) return config;
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol !== 'https:') return config;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    // iOS reads the path from the server's apple-app-site-association.
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/join/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** Extends app.json. `APP_IDENTIFIER` names the app in both stores, and `PUBLIC_URL` is the server's setting. */
export default function createConfig({ config }) {
  return applyInviteLinks(applyIdentifier(config, process.env.APP_IDENTIFIER), process.env.PUBLIC_URL);
}
