import { screen } from '@testing-library/react-native';

import { pressControl, pressControlTwice } from '@/testing/pressControl';
import { renderApp } from '@/testing/renderApp';

it('limits the back swipe to the edge of the screen', async () => {
  await renderApp('/generator');
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  expect(topScreen.props.fullScreenSwipeEnabled).toBe('false');
});

it('closes only the sheet on a double tap of Close', async () => {
  await renderApp('/tuner');
  await pressControl('button', 'A4: 440');
  await pressControlTwice('button', 'Close');
  expect(screen.getByRole('radio', { name: 'Chromatic' })).toBeOnTheScreen();
});
