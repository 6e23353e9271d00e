import type { Random } from './random.ts';

/** Concentrating a run on one area reaches states that uniformly random actions almost never reach. */
const FOCUSES = {
  songs: { actionWeights: { song: 30, library: 2, setlist: 1, band: 2, account: 0.3 }, restoreWeight: 12 },
  bands: { actionWeights: { song: 3, library: 3, setlist: 12, band: 12, account: 0.3 }, restoreWeight: 0.5 },
  mixed: { actionWeights: { song: 10, library: 6, setlist: 8, band: 6, account: 0.6 }, restoreWeight: 4 },
};

/** Returns the settings of one run. */
export function drawScenario(random: Random) {
  const focus = random.pickKey({ songs: 2, bands: 1, mixed: 1 });
  return {
    ...FOCUSES[focus],
    /** The user of each device. */
    userNames: random.pickItem([
      ['ana', 'ana', 'bruno', 'bruno', 'marta'],
      ['ana', 'ana', 'ana', 'bruno', 'marta'],
    ])!,
    /** Without it, sockets never connect and devices rely on polling. */
    hasLiveChannel: random.drawBoolean(0.6),
    /** Whether different requests run at the same time, in an order that the seed does not control. */
    hasRaces: random.drawBoolean(0.2),
  };
}

export type Scenario = ReturnType<typeof drawScenario>;
