import { randomUUID } from 'node:crypto';
import { mutationSchema, type MutationInput, type RejectedPart, type RejectionCode } from '@setlist/protocol';
import { createIntl } from 'react-intl';
import { buildBand, buildSetlist, buildSong, buildSongItem } from '../../../test/builders.ts';
import { buildSongCreation, createSyncedDevice } from '../../../test/synced-device.ts';
import { listRejectionReports } from '../../data/sync/rejection-reports.ts';
import { MESSAGES_BY_LOCALE } from '../../i18n/messages.ts';
import type { Translate } from '../../i18n/use-translate.ts';
import { describeRejections } from './describe-rejections.ts';

const intl = createIntl({ locale: 'en', messages: MESSAGES_BY_LOCALE.en });
const translate: Translate = (id, values) => intl.formatMessage({ id }, values);

const band = buildBand();
const song = buildSong();
const item = buildSongItem(song);
const setlist = buildSetlist({ name: 'Harbor Festival', items: [item] });
const target = { setlistId: setlist.id, itemId: item.id };

async function describeOutcomes(inputs: MutationInput[], result: RejectionCode | RejectedPart) {
  const { context } = await createSyncedDevice({ band: [band], song: [song], setlist: [setlist] });
  const outcomes = inputs.map((input) => ({
    mutation: mutationSchema.parse({ ...input, id: randomUUID(), createdAt: 1 }),
    rejection: typeof result === 'string' ? result : null,
    rejectedParts: typeof result === 'string' ? [] : [result],
  }));
  return describeRejections(
    await context.database.read((executor) => listRejectionReports(executor, outcomes)),
    translate,
  );
}

test.each<[string, MutationInput, RejectionCode | RejectedPart, string, RegExp]>([
  [
    'a clean-up of a restored song',
    { name: 'removeSetlistItems', setlistId: setlist.id, itemIds: [item.id], isCleanUp: true },
    { partId: item.id, rejection: 'restored' },
    '“Rain Road”',
    /^Available again/,
  ],
  [
    'a key on a removed item',
    { name: 'updateSetlistItem', ...target, changes: { keyOverride: { value: 2, base: 0 } } },
    { partId: item.id, rejection: 'deleted' },
    '“Harbor Festival”',
    /already been removed/,
  ],
  [
    'a note on a removed item',
    { name: 'updateSetlistItem', ...target, changes: { note: { value: 'Softly', base: null } } },
    { partId: item.id, rejection: 'deleted' },
    '“Harbor Festival”',
    /^Your note was not saved/,
  ],
  [
    'tags that do not fit',
    { name: 'updateSong', songId: song.id, changes: { tags: { value: ['duo'], base: [] } } },
    { partId: 'tags', rejection: 'limitExceeded' },
    '“Rain Road”',
    /up to 20 tags/,
  ],
  ['a forbidden deletion', { name: 'deleteBand', bandId: band.id }, 'forbidden', '“North”', /not allowed/],
])('the message for %s names its subject', async (_, input, result, subject, message) => {
  expect(await describeOutcomes([input], result)).toEqual([
    { subject, message: expect.stringMatching(message) },
  ]);
});

test('rejections with one reason share a message that lists the first names', async () => {
  const creations = [...'ABCDE'].map((title) => buildSongCreation(buildSong({ title })));

  expect(await describeOutcomes(creations, 'limitExceeded')).toMatchObject([
    { subject: '“A”, “B”, “C” and 2 more' },
  ]);
});
