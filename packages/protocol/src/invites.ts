import { z } from 'zod';

/** apps/mobile/app.config.js has the same prefix in its intent filter. */
export const INVITE_PATH_PREFIX = '/join/';
/** The scheme is the one in apps/mobile/app.json. */
const APP_INVITE_LINK_PREFIX = 'chordsheet://bands/join?code=';

/** POST `inviteQuery`: what the holder of an invite code may know of a band before joining it. */
export const inviteSchema = z.object({
  bandName: z.string(),
  memberCount: z.int(),
  /** True if the band has no room for this user. */
  isFull: z.boolean(),
});

export type Invite = z.infer<typeof inviteSchema>;

/** Returns the address of the invite's web page or, without `publicUrl`, a link that only the app opens. */
export function buildInviteLink(inviteCode: string, publicUrl?: string): string {
  return (publicUrl ? publicUrl + INVITE_PATH_PREFIX : APP_INVITE_LINK_PREFIX) + inviteCode;
}
