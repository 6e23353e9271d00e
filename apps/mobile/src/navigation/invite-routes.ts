import type { Href } from 'expo-router';

export const JOIN_BAND_PATH = '/bands/join';

export function getJoinBandHref(inviteCode: string): string {
  return `${JOIN_BAND_PATH}?code=${encodeURIComponent(inviteCode)}`;
}

/** Replaces an expired token, then reopens the join screen. */
export function getInviteSignInHref(inviteCode: string): Href {
  return `/sign-in-again?inviteCode=${inviteCode}`;
}
