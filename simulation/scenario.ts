import type { Random } from './random.ts';

/** Concentrating a run on one area reaches states that uniformly random actions almost never reach. */
const FOCUSES = {
  songs: { song: 30, library: 5, setlist: 1, repertoire: 2, band: 1, account: 0.3 },
  setlists: { song: 6, library: 1, setlist: 30, repertoire: 2, band: 1, account: 0.2 },
  bands: { song: 8, library: 1, setlist: 4, repertoire: 16, band: 7, account: 0.3 },
  mixed: { song: 10, library: 6, setlist: 10, repertoire: 6, band: 3, account: 0.6 },
};

/** Returns the settings of one run. */
export function drawScenario(random: Random) {
  return {
    actionWeights: random.pickItem(Object.values(FOCUSES))!,
    restoreWeight: random.pickItem([0, 0, 5, 12])!,
    /** The user of each device. */
    userNames: random.pickItem([
      ['ana', 'ana', 'bruno', 'bruno', 'marta'],
      ['ana', 'ana', 'ana', 'bruno', 'marta'],
    ])!,
    /** Without it, sockets never connect and devices rely on polling. */
    hasLiveChannel: random.drawBoolean(0.6),
    /** Whether responses hold fields and enum values that the app does not know. */
    hasNewerServer: random.drawBoolean(0.2),
    /** Whether different requests run at the same time, in an order that the seed does not control. */
    hasRaces: random.drawBoolean(0.2),
    /** Whether admins are named and bands transferred. Without it, each permission is known exactly. */
    hasRoleChanges: random.drawBoolean(0.3),
    hasCorrectedCopies: random.drawBoolean(0.3),
  };
}

export type Scenario = ReturnType<typeof drawScenario>;
