import { createPitchTrace } from '../pitchTrace';

const FRAME_COUNT = 703;
const AREA = { minOctave: 0, maxOctave: 2, width: FRAME_COUNT - 1, height: 100 };

function createTrace(...runs) {
  const trace = createPitchTrace({ sampleRate: 48000 });
  for (const [frequencyHz, frameCount] of runs) {
    for (let index = 0; index < frameCount; index++) trace.append(frequencyHz);
  }
  return trace;
}

function drawTrace(trace) {
  const commands = [];
  const sink = {
    moveTo: (x, y) => commands.push(`M${x},${y}`),
    lineTo: (x, y) => commands.push(`L${x},${y}`),
  };
  const newestY = trace.draw(sink, AREA);
  return { path: commands.join(' '), newestY };
}

describe('createPitchTrace', () => {
  it('draws a steady tone as one segment that ends at the right edge', () => {
    expect(drawTrace(createTrace([200, 11]))).toEqual({ path: 'M692,50 L702,50', newestY: 50 });
  });

  it('leaves a gap where there is no reading', () => {
    const { path } = drawTrace(createTrace([200, 5], [null, 5], [200, 5]));
    expect(path).toBe('M688,50 L692,50 M698,50 L702,50');
  });

  it('breaks the line at a jump to another note', () => {
    expect(drawTrace(createTrace([200, 5], [400, 5])).path).toBe('M693,50 L697,50 M698,0 L702,0');
  });

  it('has no newest point when the last frame has no reading', () => {
    expect(drawTrace(createTrace([200, 5], [null, 1])).newestY).toBeNull();
  });

  it('drops readings older than 30 seconds', () => {
    expect(drawTrace(createTrace([200, 5], [null, FRAME_COUNT])).path).toBe('');
  });

  it('centers a range of two octaves on a steady tone', () => {
    expect(createTrace([210, 5]).findRange()).toEqual({ minOctave: 0, maxOctave: 2 });
  });

  it('erases a stray reading', () => {
    expect(drawTrace(createTrace([900, 2], [200, 5])).path).toBe('M698,50 L702,50');
  });

  it('keeps its range until a new frequency has lasted three frames', () => {
    expect(createTrace([210, 5], [5000, 2]).findRange()).toEqual({ minOctave: 0, maxOctave: 2 });
  });

  it('widens the range to hold every reading', () => {
    expect(createTrace([60, 5], [1090, 5]).findRange()).toEqual({ minOctave: -1, maxOctave: 4 });
  });
});
