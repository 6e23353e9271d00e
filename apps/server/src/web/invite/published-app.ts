/** The operator's app in the stores. Each part is optional, and what needs a missing one is not served. */
export interface PublishedApp {
  /** The iOS bundle identifier, which is also the Android package name. */
  identifier?: string;
  appleTeamId?: string;
  /** The SHA-256 fingerprints of the certificates that sign the Android app. */
  androidFingerprints?: string[];
  appStoreUrl?: string;
  playStoreUrl?: string;
}
