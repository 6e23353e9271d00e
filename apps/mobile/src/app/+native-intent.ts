import { redirectInviteLink } from '../features/bands/invites/invite-link.ts';
import { redirectSystemPath as redirectIncomingShare } from '../features/import/share/redirect-system-path.ts';

export function redirectSystemPath({ path }: { path: string }): string {
  return redirectInviteLink(path) ?? redirectIncomingShare({ path });
}
