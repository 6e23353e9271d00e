import type { ServerFeatures } from '@setlist/protocol';

import { useLocalValue } from '../use-local-value.ts';
import { SERVER_FEATURES } from './server-features.ts';

/** Returns what the server last announced, also offline. It is empty before the first connection and with no account. */
export function useServerFeatures(): ServerFeatures {
  const [features] = useLocalValue(SERVER_FEATURES);
  return features;
}
