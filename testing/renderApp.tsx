import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { AppProviders } from '@/src/AppProviders';
import { NativeTabNavigator } from '@/src/services/native/NativeTabNavigator';
import { createAppStore } from '@/src/store/createAppStore';

import { createFakeServices } from './createFakeServices';

/** Advances the fake clock, and lets the promises and renders that follow finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jest computes no layout, so a plot draws nothing until it is given a size. */
export function layOutPlots() {
  for (const plotArea of screen.queryAllByTestId('plot-area')) {
    fireEvent(plotArea, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
  }
}

/** Renders the whole app at `route`, on fake timers, with the real routes, store and native tabs. */
export async function renderApp(route: string, services = createFakeServices()) {
  jest.useFakeTimers({ now: Date.now() });
  const store = createAppStore(services);
  render(
    <AppProviders services={{ ...services, TabNavigator: NativeTabNavigator }} store={store}>
      <ExpoRoot context={getMockContext('./app')} location={route} />
    </AppProviders>,
  );
  await advanceTime();
  layOutPlots();
  await advanceTime();
  return { store, services };
}

/** Dispatches `action` and lets its effects and renders finish. */
export async function dispatchAction(store, action) {
  act(() => void store.dispatch(action));
  await advanceTime();
}
