/** Extends app.json. `APP_IDENTIFIER` names the app in both stores; the share extension and its app group follow it. */
export default function createConfig({ config }) {
  const identifier = process.env.APP_IDENTIFIER;
  if (!identifier) return config;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: identifier },
    android: { ...config.android, package: identifier },
  };
}
