import { randomUUID } from 'node:crypto';

import { createBandWithSharedSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { openAuthenticatedSocket } from '../../test/test-socket.ts';
import { waitUntil } from '../../test/wait-until.ts';

const testServer = setUpTestServer();

/** Closes an instance on which one member leads a rehearsal and another follows it. */
async function closeDuringLedSession() {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  const target = { bandId, setlistId: null };
  const logLines = await testServer.runSecondInstance(async (instance) => {
    const leader = await openAuthenticatedSocket(instance, owner);
    const follower = await openAuthenticatedSocket(instance, member);
    leader.sendMessage({
      type: 'leadSession',
      target,
      lease: { id: randomUUID(), replacedId: null },
      position: { itemId: randomUUID(), songId, semitones: 0 },
      linePosition: null,
    });
    await follower.receiveMessage();
    follower.sendMessage({ type: 'followSession', target });
    await waitUntil(() => follower.messages.length > 0);
    return instance.logLines;
  });
  return { bandId, logLines };
}

test('a shutdown during a led session logs no warning or error', async () => {
  const { logLines } = await closeDuringLedSession();

  expect(logLines.filter((line) => /"level":(40|50)/.test(line))).toEqual([]);
});

test('a shutdown removes its sockets from their led session', async () => {
  const { bandId } = await closeDuringLedSession();

  expect(
    await testServer.queryRows('select expires_at, followers from led_sessions where band_id = $1', [bandId]),
  ).toEqual([{ expires_at: '0', followers: {} }]);
});
