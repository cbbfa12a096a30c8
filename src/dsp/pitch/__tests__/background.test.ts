import { createBackground } from '../background';

/** Bin 0 holds a sound at 110 Hz, bin 1 starts just before the onset. */
function captureBackground() {
  const background = createBackground(2);
  background.update(Float64Array.of(1, 0));
  background.update(Float64Array.of(1, 5));
  background.capture(110);
  return background;
}

describe('createBackground', () => {
  it('captures the window from before the onset began', () => {
    expect([...captureBackground().power]).toEqual([1, 0]);
  });

  it('follows the input down but never up', () => {
    const background = captureBackground();
    background.update(Float64Array.of(0.5, 9));
    expect([...background.power]).toEqual([0.95, 0]);
  });

  it('drops a sound that has stopped', () => {
    const background = captureBackground();
    background.update(Float64Array.of(0.1, 9));
    expect([...background.power]).toEqual([0, 0]);
  });

  it('drops a note that is played again', () => {
    const background = captureBackground();
    background.excludeNote(111);
    expect([...background.power]).toEqual([0, 0]);
  });

  it('keeps a note when another one follows', () => {
    const background = captureBackground();
    background.excludeNote(147);
    expect([...background.power]).toEqual([1, 0]);
  });

  it('captures nothing from before clear', () => {
    const background = captureBackground();
    background.clear();
    background.capture(0);
    expect([...background.power]).toEqual([0, 0]);
  });
});
