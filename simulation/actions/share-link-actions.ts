import { bands } from '../../apps/mobile/src/database/view-tables.ts';
import { ABSENT, getConsentKey, getMemberKey, PRESENT } from '../model/keys.ts';
import type { Operations } from '../operation.ts';
import { pickSetlist } from './item-intents.ts';
import { callOnlineRoute } from './online-route.ts';

export const SHARE_LINK_ACTIONS: Operations = {
  createShareLink: {
    weight: 1.5,
    async run(world, device) {
      const setlist = await pickSetlist(device);
      return (
        setlist &&
        callOnlineRoute(world, device, (backend, authToken) => backend.createShareLink(authToken, setlist.id))
      );
    },
  },
  revokeShareLink: {
    weight: 2,
    async run(world, device) {
      const setlist = await pickSetlist(device);
      if (!setlist?.shareLink) return false;
      const revocation = { setlistId: setlist.id, token: setlist.shareLink.token };
      const isRevoked = await callOnlineRoute(world, device, (backend, authToken) =>
        backend.revokeShareLink(authToken, revocation),
      );
      if (isRevoked) world.revokedShareTokens.push(revocation.token);
      return isRevoked;
    },
  },
  setShareLinkConsent: {
    weight: 2,
    async run({ random }, device) {
      const band = await device.pickRow(bands);
      if (!band) return false;
      const allowsShareLinks = random.drawBoolean(0.6);
      const write = {
        key: getConsentKey(band.id, device.userId),
        value: allowsShareLinks ? PRESENT : ABSENT,
        removedWith: [getMemberKey(band.id, device.userId)],
      };
      return device.commitIntents({
        mutation: { name: 'setShareLinkConsent', bandId: band.id, allowsShareLinks },
        writes: [write],
      });
    },
  },
};
