import * as rules from './playability-rules.ts';
import type { FrettedInstrument } from './types.ts';

type WeightedRule = readonly [countViolations: (shape: rules.Shape) => number, weight: number];

const WEIGHTED_RULES: Record<FrettedInstrument, readonly WeightedRule[]> = {
  guitar: [
    // Fretting hand
    [rules.countFretsFromNut, 1.5],
    [rules.countFingers, 1],
    [rules.countBarres, 0.5],
    [rules.countWeakFingerBarres, 5],
    [rules.countFingersPastBarre, 3],
    [rules.countStretchedFrets, 1.5],
    [rules.countFingerStretches, 2],
    [rules.countAwkwardOpenStrings, 5],
    [rules.countOpenStringsOutOfPosition, 6],
    // Strumming hand
    [rules.countMutedBassStrings, 2],
    [rules.countMutedInnerStrings, 3],
    [rules.countMutedTrebleStrings, 3],
    [rules.countMissingTopStrings, 3],
    [rules.countMissingOrExtraStrings, 12],
    // Sound
    [rules.countOmittedNotes, 1],
    [rules.countNonAscendingStrings, 4],
    [rules.countNarrowBassIntervals, 3.5],
    [rules.countDoubledTensions, 3.5],
    [rules.countMinorNinths, 2.75],
    [rules.countDiminishedTopStrings, 4],
    [rules.countScatteredDiminishedNotes, 3],
  ],
  ukulele: [
    [rules.countFretsFromNut, 2.5],
    [rules.countFingers, 1],
    [rules.countWeakFingerBarres, 2.5],
    [rules.countStretchedFrets, 2],
    [rules.countFingerStretches, 1],
    [rules.countOpenStringsOutOfPosition, 3],
    [rules.countOmittedNotes, 5],
  ],
  cavaquinho: [
    [rules.countFretsFromNut, 1.5],
    [rules.countFingers, 0.5],
    [rules.countWeakFingerBarres, 4],
    [rules.countStretchedFrets, 3.5],
    [rules.countFingerStretches, 1],
    [rules.countOpenStrings, 3],
    [rules.countOpenStringsOutOfPosition, 3],
    [rules.countOmittedNotes, 4],
    [rules.countNonAscendingStrings, 2],
    [rules.countNotesBeyondOctave, 2],
  ],
};

/** Returns the weighted sum of the rule violations of `shape`. The lowest penalty is the best shape. */
export function getShapePenalty(shape: rules.Shape, instrument: FrettedInstrument): number {
  return WEIGHTED_RULES[instrument].reduce(
    (penalty, [countViolations, weight]) => penalty + weight * countViolations(shape),
    0,
  );
}
