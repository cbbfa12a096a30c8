import { createTestPartials } from '@/testing/createTestPartials';

import { createNoteTracker } from '../noteTracker';

function trackFrames(tracker, partials, frameCount) {
  let note = null;
  for (let frame = 0; frame < frameCount; frame++) note = tracker.trackNote(partials, 100);
  return note && Math.round(note.frequencyHz);
}

function createTrackerAt200Hz() {
  const tracker = createNoteTracker();
  trackFrames(tracker, createTestPartials([200, 400, 600]), 12);
  return tracker;
}

const trackNext = (frequenciesHz, options) =>
  trackFrames(createTrackerAt200Hz(), createTestPartials(frequenciesHz, options), 5);

describe('createNoteTracker', () => {
  it('holds a note that is too faint to be confirmed', () => {
    expect(trackNext([200], { prominence: 20 })).toBe(200);
  });

  it('holds the octave when noise could be hiding the odd harmonics', () => {
    expect(trackNext([400], { prominence: 500 })).toBe(200);
  });

  it('moves up an octave when the odd harmonics are clearly gone', () => {
    expect(trackNext([400, 800])).toBe(400);
  });

  it('holds the note over a sympathetic string an octave below', () => {
    expect(trackNext([100, 200, 400], { weights: [0.2, 0.5, 0.3] })).toBe(200);
  });

  it('moves down an octave when the lower note is fully there', () => {
    expect(trackNext([100, 200, 300, 400])).toBe(100);
  });

  it('moves to an unrelated note', () => {
    expect(trackNext([270, 540])).toBe(270);
  });

  it('remembers a note through a short dropout', () => {
    const tracker = createTrackerAt200Hz();
    expect(trackFrames(tracker, createTestPartials([]), 3)).toBeNull();
    expect(tracker.getNoteHz()).toBeCloseTo(200);
  });

  it('forgets a note after a long dropout', () => {
    const tracker = createTrackerAt200Hz();
    trackFrames(tracker, createTestPartials([]), 10);
    expect(tracker.getNoteHz()).toBe(0);
  });
});
