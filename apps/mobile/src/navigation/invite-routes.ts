import type { Href } from 'expo-router';

export const JOIN_BAND_PATH = '/bands/join';

export function getJoinBandHref(inviteCode: string): string {
  return `${JOIN_BAND_PATH}?code=${encodeURIComponent(inviteCode)}`;
}

/** With `inviteCode`, the join screen reopens after the sign-in. */
export function getSignInAgainHref(inviteCode?: string): Href {
  return inviteCode ? `/sign-in-again?inviteCode=${inviteCode}` : '/sign-in-again';
}
