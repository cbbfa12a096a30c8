import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { selectSettings, updateSettings } from '@/src/store/settings/settingsSlice';
import { typography } from '@/src/theme';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

import { AppText } from '../AppText';
import { FittedValue } from '../FittedValue';
import { SwitchRow } from '../ListRow';
import { TextField } from '../TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it.each([
  ['increment', 0.8, 0.85],
  ['decrement', 0.8, 0.75],
  ['increment', 0.98, 1],
])('lets VoiceOver %s a slider from %f to %f', async (actionName, maxVolume, expectedVolume) => {
  const { store } = await renderApp('/settings');
  await dispatchAction(store, updateSettings({ maxVolume }));

  fireEvent(screen.getByRole('adjustable', { name: 'Maximum volume' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();

  expect(selectSettings(store.getState()).maxVolume).toBe(expectedVolume);
});

it('names a switch with the prop that the native view reads', () => {
  render(<SwitchRow icon="cog" label="Share counts" value onChange={jest.fn()} />);
  expect(screen.getByRole('switch').props.accessibilityLabel).toBe('Share counts');
});

it('announces the error of a field and not its hint', () => {
  render(<TextField label="Name" hint="Up to 40 characters" />);
  screen.rerender(<TextField label="Name" hint="Up to 40 characters" error="Enter a name" />);
  expect(announce.mock.calls).toEqual([['Enter a name']]);
});

it('announces the new value of a stepper', async () => {
  await renderApp('/reference-pitch');
  await pressControl('button', /^Increase/);
  expect(announce).toHaveBeenLastCalledWith('441 Hz');
});

it('turns off font scaling for a readout, whose line height Android would not limit', () => {
  render(<AppText variant="readout">440</AppText>);
  expect(screen.getByText('440').props.allowFontScaling).toBe(false);
});

it('gives a fitted value a box taller than its line at 200%', () => {
  render(<FittedValue>440</FittedValue>);
  const { minHeight } = StyleSheet.flatten(screen.getByText('440').props.style);
  expect(minHeight).toBeGreaterThan(2 * typography.value.lineHeight);
});
