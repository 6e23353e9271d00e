import { INVITE_PATH_PREFIX } from '@setlist/protocol';

import { findSignInCode } from '../../../components/account/sign-in-code.ts';
import { getJoinBandHref } from '../../../navigation/invite-routes.ts';

const LINKED_CODE = '((?:[\\w-]|%20)+)';
const WEB_LINK = `https?://[^/\\s]+${INVITE_PATH_PREFIX}${LINKED_CODE}`;
const EMBEDDED_WEB_LINK_PATTERN = new RegExp(WEB_LINK, 'i');
const WHOLE_WEB_LINK_PATTERN = new RegExp(`^${WEB_LINK}`, 'i');
const APP_LINK_PATTERN = new RegExp(`[?&]code=${LINKED_CODE}`);

function readLinkedCode(pattern: RegExp, text: string): string | undefined {
  const encodedCode = pattern.exec(text)?.[1];
  return encodedCode && decodeURIComponent(encodedCode);
}

/** Returns the code in `text`, which is a typed code, an invite link or a whole invite message. */
export function findInviteCode(text: string): string | undefined {
  // The link is read first, because a band name such as "HARD RUSH" has the form of a code.
  const linkedCode =
    readLinkedCode(EMBEDDED_WEB_LINK_PATTERN, text) ?? readLinkedCode(APP_LINK_PATTERN, text);
  return findSignInCode(linkedCode ?? text);
}

/** Returns the route of the join screen if `url` is the address of an invite's web page. */
export function redirectInviteLink(url: string): string | undefined {
  const linkedCode = readLinkedCode(WHOLE_WEB_LINK_PATTERN, url);
  return linkedCode && getJoinBandHref(linkedCode);
}
