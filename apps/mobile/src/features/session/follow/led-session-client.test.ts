import type { ClientMessage, LedSession, ServerMessage } from '@setlist/protocol';

import { buildLedSession, FIRST_ITEM, SECOND_ITEM, TARGET } from '../../../../test/stage-builders.ts';
import { createEmitter } from '../../../services/emitter.ts';
import { LedSessionStore } from '../../../sync/led-session-store.ts';
import { getItemPosition } from '../queue/queue-state.ts';
import { HEARTBEAT_INTERVAL_MS, LedSessionClient, LINE_INTERVAL_MS } from './led-session-client.ts';
import type { SessionRole } from './session-role.ts';

const LEADER_ROLE: SessionRole = { kind: 'leader', lease: { id: 'own-lease', replacedId: null } };
const POSITION = getItemPosition(FIRST_ITEM);

/** Returns a client in `role`. `sentMessages` omits the messages of its start. */
function startClient(role: SessionRole) {
  const sentMessages: ClientMessage[] = [];
  const messages = createEmitter<ServerMessage>();
  const getLinePosition = jest.fn(() => 0);
  const onLeaseRefused = jest.fn();
  const client = new LedSessionClient({
    liveChannel: { messages, sendMessage: (message) => void sentMessages.push(message) },
    ledSessions: new LedSessionStore({ messages, connectionChanges: createEmitter() }),
    target: TARGET,
    getLinePosition,
    onLedSessionChange: jest.fn(),
    onLeaseRefused,
  });
  client.setState(role, POSITION);
  sentMessages.length = 0;
  const reportSessions = (...sessions: LedSession[]) =>
    messages.emit({ type: 'ledSessionsChanged', bandId: TARGET.bandId, sessions });
  return { client, messages, sentMessages, getLinePosition, onLeaseRefused, reportSessions };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('a leader', () => {
  test('sends a position only when it changes', () => {
    const { client, sentMessages } = startClient(LEADER_ROLE);

    client.setState(LEADER_ROLE, { ...POSITION });
    client.setState(LEADER_ROLE, getItemPosition(SECOND_ITEM));

    expect(sentMessages).toMatchObject([{ position: { itemId: SECOND_ITEM.id } }]);
  });

  test('sends one heartbeat per interval', () => {
    const { sentMessages } = startClient(LEADER_ROLE);

    jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(sentMessages).toHaveLength(2);
  });

  test('sends a changed line once', () => {
    const { sentMessages, getLinePosition } = startClient(LEADER_ROLE);

    getLinePosition.mockReturnValue(7);
    jest.advanceTimersByTime(3 * LINE_INTERVAL_MS);

    expect(sentMessages).toMatchObject([{ linePosition: 7 }]);
  });

  test('ignores the refusal of an earlier lease', () => {
    const { messages, onLeaseRefused } = startClient(LEADER_ROLE);

    messages.emit({ type: 'leaseRefused', leaseId: 'earlier-lease' });

    expect(onLeaseRefused).not.toHaveBeenCalled();
  });

  test('sends nothing after leaving', () => {
    const { client, sentMessages } = startClient(LEADER_ROLE);

    client.stop();
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(sentMessages).toEqual([{ type: 'leaveSession' }]);
  });
});

describe('a follower', () => {
  test('registers once per lease', () => {
    const { sentMessages, reportSessions } = startClient({ kind: 'follower' });

    reportSessions(buildLedSession(FIRST_ITEM));
    reportSessions(buildLedSession(SECOND_ITEM));

    expect(sentMessages).toEqual([{ type: 'followSession', target: TARGET }]);
  });

  test('leaves before taking over', () => {
    const { client, sentMessages, reportSessions } = startClient({ kind: 'follower' });
    reportSessions(buildLedSession(FIRST_ITEM));

    client.setState(LEADER_ROLE, POSITION);

    expect(sentMessages.map(({ type }) => type)).toEqual(['followSession', 'leaveSession', 'leadSession']);
  });
});
