import { buildDocumentId, type ReportFields, type SongReport } from '@setlist/protocol';

import { requireUser } from '../account/current-user.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import type { SetlistRow } from '../setlists/setlist-queries.ts';
import { findSong } from '../songs/song-queries.ts';
import { findReadableIds } from '../sync/access-queries.ts';
import { formatReport } from './report-mail.ts';

function requireOperatorEmail({ operatorEmail }: Services): string {
  if (!operatorEmail) throw new ApiError('notFound', 'this server takes no reports');
  return operatorEmail;
}

/** Throws `notFound` unless the user can read the song, and `forbidden` if it is their own. */
export async function reportSong(
  services: Services,
  userId: string,
  { songId, ...fields }: SongReport,
): Promise<void> {
  const { database, mailer, rateLimiter } = services;
  const operatorEmail = requireOperatorEmail(services);
  const readableIds = await findReadableIds(database, userId, [buildDocumentId('song', songId)]);
  const song = readableIds.length > 0 && (await findSong(database, songId));
  if (!song) throw new ApiError('notFound', 'songId is not a song that this user can read');
  if (song.ownerId === userId) throw new ApiError('forbidden', "songId is this user's own song");

  const { email: reporterEmail } = await requireUser(database, userId);
  const relatedIds = { Owner: song.ownerId, Reporter: userId };
  const content = formatReport({ ...fields, contentName: 'Song', contentId: songId, relatedIds });
  await rateLimiter.countAction('reportsPerUser', userId, () =>
    mailer.sendReport({ ...content, operatorEmail, reporterEmail }),
  );
}

interface SharedPageReport extends ReportFields {
  setlist: SetlistRow;
  token: string;
  reporterEmail: string | undefined;
  ipSubject: string;
}

/** The caller has resolved `token` to `setlist`. The mail omits it, also where the reporter pasted the link. */
export async function reportSharedPage(services: Services, report: SharedPageReport): Promise<void> {
  const { setlist, token, reason, details, reporterEmail, ipSubject } = report;
  const operatorEmail = requireOperatorEmail(services);
  const content = formatReport({
    reason,
    details: details.replaceAll(token, '[token]'),
    contentName: 'Shared setlist',
    contentId: setlist.id,
    relatedIds: {
      Owner: setlist.ownerId,
      Band: setlist.bandId,
      'Link created by': setlist.shareLink?.createdBy ?? null,
    },
  });
  await services.rateLimiter.countAction('reportsPerIp', ipSubject, () =>
    services.mailer.sendReport({ ...content, operatorEmail, reporterEmail }),
  );
}
