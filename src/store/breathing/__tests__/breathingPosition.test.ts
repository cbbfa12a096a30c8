import { BREATHING_PATTERNS } from '@/src/data/breathingPatterns';

import { getBreathingPosition, getCycleDurationSec, getExpansion } from '../breathingPosition';

const { fourSevenEight, box } = BREATHING_PATTERNS;

it('takes 380 s for 20 cycles of 4-7-8', () => {
  expect(20 * getCycleDurationSec(fourSevenEight)).toBe(380);
});

it.each([
  [0, 0, 'inhale', 4],
  [3, 0, 'inhale', 1],
  [4, 0, 'holdFull', 7],
  [11, 0, 'exhale', 8],
  [19, 1, 'inhale', 4],
  [379, 19, 'exhale', 1],
])(
  'places 4-7-8 at %i s in cycle %i, %s',
  (elapsedSec, cycleIndex, phaseKind, phaseRemainingSec) => {
    expect(getBreathingPosition(fourSevenEight, elapsedSec)).toMatchObject({
      cycleIndex,
      phaseKind,
      phaseRemainingSec,
    });
  },
);

it('gives Box four phases of 4 s', () => {
  const phaseKinds = [0, 4, 8, 12, 16].map(
    (elapsedSec) => getBreathingPosition(box, elapsedSec).phaseKind,
  );
  expect(phaseKinds).toEqual(['inhale', 'holdFull', 'exhale', 'holdEmpty', 'inhale']);
});

it.each(Object.entries(BREATHING_PATTERNS))(
  'expands %s without a jump between frames',
  (_id, pattern) => {
    const expansions = Array.from({ length: 40 * 60 }, (_, frame) =>
      getExpansion(getBreathingPosition(pattern, frame / 60)),
    );
    const steps = expansions
      .slice(1)
      .map((expansion, index) => Math.abs(expansion - expansions[index]));
    expect([Math.min(...expansions), Math.max(...expansions)]).toEqual([0, 1]);
    expect(Math.max(...steps)).toBeLessThan(0.01);
  },
);
