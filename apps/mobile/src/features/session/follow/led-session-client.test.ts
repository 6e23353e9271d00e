import type { ClientMessage, LedSession, ServerMessage } from '@setlist/protocol';

import { buildLedSession, FIRST_ITEM, SECOND_ITEM, TARGET } from '../../../../test/stage-builders.ts';
import { createEmitter } from '../../../services/emitter.ts';
import { LedSessionStore } from '../../../sync/led-session-store.ts';
import { getItemPosition } from '../queue/queue-state.ts';
import { HEARTBEAT_INTERVAL_MS, LedSessionClient, LINE_INTERVAL_MS } from './led-session-client.ts';
import type { SessionRole } from './session-role.ts';

const LEADER_ROLE: SessionRole = { kind: 'leader', lease: { id: 'own-lease', replacedId: null } };
const QUEUE_VIEW = {
  position: getItemPosition(FIRST_ITEM),
  queueWindow: { startIndex: 0, itemIds: [FIRST_ITEM.id] },
};

/** Returns a client in `role`. `sentMessages` omits the messages of its start. */
function startClient(role: SessionRole) {
  const sentMessages: ClientMessage[] = [];
  const messages = createEmitter<ServerMessage>();
  const getLineRange = jest.fn(() => ({ start: 0, end: 10 }));
  const onLeaseRefused = jest.fn();
  const client = new LedSessionClient({
    liveChannel: { messages, sendMessage: (message) => void sentMessages.push(message) },
    ledSessions: new LedSessionStore({ messages, connectionChanges: createEmitter() }),
    target: TARGET,
    getLineRange,
    onLedSessionChange: jest.fn(),
    onLeaseRefused,
  });
  client.setState(role, QUEUE_VIEW);
  sentMessages.length = 0;
  const reportSessions = (...sessions: LedSession[]) =>
    messages.emit({ type: 'ledSessionsChanged', bandId: TARGET.bandId, sessions });
  return { client, messages, sentMessages, getLineRange, onLeaseRefused, reportSessions };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('a leader', () => {
  test('sends a position only when it changes', () => {
    const { client, sentMessages } = startClient(LEADER_ROLE);

    client.setState(LEADER_ROLE, { ...QUEUE_VIEW });
    client.setState(LEADER_ROLE, { position: getItemPosition(SECOND_ITEM) });

    expect(sentMessages).toMatchObject([{ position: { itemId: SECOND_ITEM.id } }]);
  });

  test('sends one heartbeat per interval', () => {
    const { sentMessages } = startClient(LEADER_ROLE);

    jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(sentMessages).toHaveLength(2);
  });

  test('sends a changed line range once', () => {
    const { sentMessages, getLineRange } = startClient(LEADER_ROLE);

    getLineRange.mockReturnValue({ start: 7, end: 17 });
    jest.advanceTimersByTime(3 * LINE_INTERVAL_MS);

    expect(sentMessages).toMatchObject([{ linePosition: 7, endLinePosition: 17 }]);
  });

  test('omits the queue window from a scroll message', () => {
    const { sentMessages, getLineRange } = startClient(LEADER_ROLE);

    getLineRange.mockReturnValue({ start: 7, end: 17 });
    jest.advanceTimersByTime(LINE_INTERVAL_MS);

    expect(sentMessages[0]).not.toHaveProperty('queueWindow');
  });

  test('sends the queue window to a new follower', () => {
    const { sentMessages, reportSessions } = startClient(LEADER_ROLE);
    reportSessions(buildLedSession(FIRST_ITEM, { leaseId: 'own-lease' }));
    sentMessages.length = 0;

    reportSessions(buildLedSession(FIRST_ITEM, { leaseId: 'own-lease', followerCount: 1 }));

    expect(sentMessages).toMatchObject([QUEUE_VIEW]);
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

    client.setState(LEADER_ROLE, QUEUE_VIEW);

    expect(sentMessages.map(({ type }) => type)).toEqual(['followSession', 'leaveSession', 'leadSession']);
  });
});
