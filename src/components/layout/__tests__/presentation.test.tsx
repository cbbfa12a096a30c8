import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { playSound } from '@/src/store/playback/playbackThunks';
import { pressControl } from '@/testing/audio/pressControl';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

it('limits the back swipe to the edge of the screen', async () => {
  await renderApp('/generator');
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  expect(topScreen.props.fullScreenSwipeEnabled).toBe('false');
});

it('closes a modal before opening the screen of the sound that plays', async () => {
  const { store } = await renderApp('/');
  await dispatchAction(store, playSound({ kind: 'generator' }));
  act(() => router.push('/sign-in'));
  await advanceTime();

  await pressControl('link', /Generator/);

  const presentations = screen
    .UNSAFE_getAllByType('RNSScreen')
    .map(({ props }) => props.stackPresentation);
  expect(presentations.filter((name) => /modal/i.test(name))).toEqual([]);
  expect(screen.getByRole('adjustable', { name: 'Frequency' })).toBeOnTheScreen();
});
