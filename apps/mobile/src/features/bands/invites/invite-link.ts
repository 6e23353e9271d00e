import { findSignInCode } from '../../../components/account/sign-in-code.ts';

/** The scheme is the one in app.json. */
const INVITE_LINK_PREFIX = 'chordsheet://bands/join?code=';
const LINKED_CODE_PATTERN = /[?&]code=(\w+)/;

export function buildInviteLink(inviteCode: string): string {
  return INVITE_LINK_PREFIX + inviteCode;
}

/** Returns the code in `text`, which is a typed code, an invite link or a whole invite message. */
export function findInviteCode(text: string): string | undefined {
  // The link is read first, because a band name such as "HARD RUSH" has the form of a code.
  return findSignInCode(LINKED_CODE_PATTERN.exec(text)?.[1] ?? text);
}
