import { createNoteConfirmer } from '../noteConfirmer';

const CLEAR_NOTE = { frequencyHz: 220, correlation: 1, prominence: 1e4, lead: 1, dominance: 0.5 };

/** Returns `framesSinceOnset` at the first confirmation, or null if ten frames bring none. */
function findConfirmationFrame(changes, firstFrame) {
  const { confirmCandidate } = createNoteConfirmer();
  for (let frame = firstFrame; frame < firstFrame + 10; frame++) {
    if (confirmCandidate({ ...CLEAR_NOTE, ...changes }, frame)) return frame;
  }
  return null;
}

describe('createNoteConfirmer', () => {
  it.each([
    ['a clear note', {}, 1],
    ['a low bass note', { frequencyHz: 41 }, 2],
    ['a lone partial that could be a harmonic', { frequencyHz: 165, dominance: 1 }, 3],
    ['a possible subharmonic', { lead: 0.01 }, 4],
  ])('after an onset confirms %s with %j at frame %i', (_, changes, expectedFrame) => {
    expect(findConfirmationFrame(changes, 0)).toBe(expectedFrame);
  });

  it.each([
    ['a clear note at once', {}, 10],
    ['a rough note on its second frame', { correlation: 0.7 }, 11],
    ['a faint note on its fourth frame', { prominence: 100 }, 13],
    ['no aperiodic sound', { correlation: 0.4 }, null],
    ['nothing near the noise', { prominence: 20 }, null],
  ])('without an onset confirms %s', (_, changes, expectedFrame) => {
    expect(findConfirmationFrame(changes, 10)).toBe(expectedFrame);
  });

  it('rejects a faint candidate whose frequency wanders', () => {
    const { confirmCandidate } = createNoteConfirmer();
    const results = [220, 224, 220, 224, 220].map((frequencyHz) =>
      confirmCandidate({ ...CLEAR_NOTE, frequencyHz, prominence: 100 }, 10),
    );
    expect(results).not.toContain(true);
  });
});
