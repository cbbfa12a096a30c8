import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/src/store/settings/settingsSlice';
import { createFakeServices } from '@/testing/createFakeServices';
import { pressControl } from '@/testing/pressControl';
import { dispatchAction, renderApp } from '@/testing/renderApp';

function renderWithUnreadableStorage(deviceLanguageCode) {
  const services = createFakeServices({ deviceLanguageCode });
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  return renderApp('/', services);
}

it('leads from an unknown route to Home', async () => {
  await renderApp('/no-such-route');
  await pressControl('button', 'Go to Home');
  expect(screen.getByText('Tuner')).toBeOnTheScreen();
});

it('shows the error screen in the device language when storage cannot be read', async () => {
  await renderWithUnreadableStorage('fr');
  expect(screen.getByText('Un problème est survenu')).toBeOnTheScreen();
});

it('launches on Retry once storage can be read', async () => {
  await renderWithUnreadableStorage('en');
  await pressControl('button', 'Retry');
  expect(screen.getByText('Tuner')).toBeOnTheScreen();
});

it('shows the error screen when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  services.screenWakeLock.acquire = () => {
    throw new Error('Native module is missing');
  };
  await renderApp('/tuner', services);
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('offers to write a change again after the write failed', async () => {
  const { store, services } = await renderApp('/tuner');
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));
  await dispatchAction(store, updateSettings({ a4Hz: 432 }));
  await pressControl('button', 'Retry');
  expect(services.storage.entries.get('antinode/settings/current')).toContain('"a4Hz":432');
});
