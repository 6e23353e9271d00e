import { serverFeaturesSchema, type ServerFeatures } from '@setlist/protocol';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { LocalValueStore } from '../../database/local-value-store.ts';
import type { LocalValue } from '../../database/local-values.ts';
import type { Monitoring } from '../../services/monitoring/monitoring.ts';
import type { LiveChannel } from '../../sync/live-channel.ts';

export const SERVER_FEATURES: LocalValue<ServerFeatures> = {
  key: 'serverFeatures',
  schema: serverFeaturesSchema,
  defaultValue: {},
};

/** Stores the features that each new socket announces. A change of configuration restarts the server, and so the socket. */
export function subscribeToServerFeatures(
  liveChannel: LiveChannel,
  localValues: LocalValueStore,
  monitoring: Monitoring,
): void {
  liveChannel.messages.subscribe((message) => {
    if (message.type !== 'ready') return;
    const { features = {} } = message;
    if (isEqual(features, localValues.getValue(SERVER_FEATURES))) return;
    localValues.setValue(SERVER_FEATURES, features).catch((error: unknown) => monitoring.reportError(error));
  });
}
