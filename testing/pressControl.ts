import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, layOutPlots } from './renderApp';

/** Presses a control, then lets navigation, layout and the audio output settle. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  layOutPlots();
  await advanceTime();
}

/** Delivers two presses before the next render, as a double tap on a busy JavaScript thread does. */
export async function pressControlTwice(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}
