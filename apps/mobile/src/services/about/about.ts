export interface PackageLicense {
  name: string;
  /** Missing for a component that is not an npm package. */
  version?: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** What a build says about itself, offline and with no account. Only a development build may lack an address. */
export interface About {
  privacyPolicyUrl: string | undefined;
  supportEmail: string | undefined;
  /** Resolves with the shipped packages, sorted by name. */
  loadLicenses(): Promise<PackageLicense[]>;
}
