import { findMemberIds } from '../bands/membership-queries.ts';
import type { Services } from '../services.ts';
import type { ConnectionRegistry } from './connection-registry.ts';
import { sendMessage } from './connection.ts';
import { findLedBandIds, listLedSessions } from './led-session-queries.ts';

/** Sends the led sessions of a band to the sockets that its members have on this instance. */
export class LedSessionBroadcaster {
  readonly #services: Services;
  readonly #registry: ConnectionRegistry;
  readonly #activeBandIds = new Set<string>();
  readonly #pendingBandIds = new Set<string>();

  constructor(services: Services, registry: ConnectionRegistry) {
    this.#services = services;
    this.#registry = registry;
  }

  /**
   * A band has one broadcast at a time, so an older state never arrives after a newer one. All calls during a
   * broadcast are served by one more.
   */
  async broadcastBand(bandId: string): Promise<void> {
    this.#pendingBandIds.add(bandId);
    if (this.#activeBandIds.has(bandId)) return;
    this.#activeBandIds.add(bandId);
    try {
      while (this.#pendingBandIds.delete(bandId)) await this.#sendSessions(bandId);
    } finally {
      this.#activeBandIds.delete(bandId);
    }
  }

  /** Sends the current sessions to a new socket of `userId`. */
  async broadcastBandsOfUser(userId: string): Promise<void> {
    const { database, clock } = this.#services;
    for (const bandId of await findLedBandIds(database, userId, clock.getTime()))
      await this.broadcastBand(bandId);
  }

  async #sendSessions(bandId: string): Promise<void> {
    const { database, clock } = this.#services;
    const sessions = await listLedSessions(database, bandId, clock.getTime());
    // Read after `sessions`, so that a removed member receives no state from after their removal.
    const memberIds = await findMemberIds(database, bandId);
    for (const { socket } of memberIds.flatMap((userId) => this.#registry.getUserConnections(userId))) {
      sendMessage(socket, { type: 'ledSessionsChanged', bandId, sessions });
    }
  }
}
