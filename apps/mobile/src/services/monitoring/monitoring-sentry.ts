import { captureEvent, captureException, init, type ReactNativeOptions } from '@sentry/react-native';

import { buildAllowedEvent, CHORD_TOKEN_TAG } from './monitoring-events.ts';
import { disabledMonitoring, type Monitoring } from './monitoring.ts';

/**
 * `beforeSend` does not see what the native SDK collects: crash messages, request URLs, screenshots and an
 * installation id. These options leave it one job, which is to store and deliver the JavaScript events.
 * Android's ANR reports have no option here; plugins/with-sentry-anr-disabled.cjs turns them off.
 */
const NATIVE_COLLECTION_DISABLED: ReactNativeOptions = {
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableNativeFramesTracking: false,
  enableCaptureFailedRequests: false,
  tracePropagationTargets: [],
};

/** Starts Sentry, which also reports uncaught errors and unhandled rejections. Without `dsn` it stays off. */
export function createSentryMonitoring(dsn: string | undefined): Monitoring {
  if (!dsn) return disabledMonitoring;
  init({ dsn, beforeSend: buildAllowedEvent, ...NATIVE_COLLECTION_DISABLED });
  return {
    reportError: (error) => void captureException(error),
    reportUnrecognizedChord: (token) =>
      void captureEvent({ level: 'info', tags: { [CHORD_TOKEN_TAG]: token } }),
  };
}
