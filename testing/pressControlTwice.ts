import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Delivers two presses before the next render, as a double tap on a busy JavaScript thread does. */
export async function pressControlTwice(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}
