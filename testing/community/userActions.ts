import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../renderApp';

/** TanStack Query notifies on timers, and each notification can start another request. */
export async function settleRequests() {
  for (let round = 0; round < 4; round += 1) await advanceTime(1);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleRequests();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleRequests();
}
