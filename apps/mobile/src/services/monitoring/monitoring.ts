/** Sends diagnostics. No method throws or waits for the network. */
export interface Monitoring {
  /** Sends the type and stack of `error`, never its message. */
  reportError: (error: unknown) => void;
  /** Sends `token` as given, so the caller must have checked that it is chord-shaped. */
  reportUnrecognizedChord: (token: string) => void;
}

export const disabledMonitoring: Monitoring = { reportError: () => {}, reportUnrecognizedChord: () => {} };
