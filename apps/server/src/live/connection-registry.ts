import type { Connection } from './connection.ts';

/** The authenticated sockets of this instance, indexed by user. */
export class ConnectionRegistry {
  readonly #connectionsByUserId = new Map<string, Set<Connection>>();

  /** Holds `connection` until its socket closes. */
  addConnection(connection: Connection): void {
    const connections = this.#connectionsByUserId.get(connection.userId) ?? new Set();
    this.#connectionsByUserId.set(connection.userId, connections.add(connection));
    connection.socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.#connectionsByUserId.delete(connection.userId);
    });
  }

  getUserConnections(userId: string): Connection[] {
    return [...(this.#connectionsByUserId.get(userId) ?? [])];
  }

  getAllConnections(): Connection[] {
    return [...this.#connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }
}
