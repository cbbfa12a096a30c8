import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, layOutPlots } from '../renderApp';

/** Presses a control, then lets navigation, layout and the audio output settle. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  layOutPlots();
  await advanceTime();
}
