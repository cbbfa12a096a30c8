import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { createFakeServices } from '@/testing/createFakeServices';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

function renderWithoutPermission() {
  const services = createFakeServices();
  services.microphone.isPermissionGranted = false;
  return renderApp('/tuner', services);
}

async function leaveAndReturn(store) {
  await dispatchAction(store, foregroundChanged(false));
  await dispatchAction(store, foregroundChanged(true));
}

it('does not touch the microphone before a listening screen opens', async () => {
  const { services } = await renderApp('/');
  expect(services.microphone.checkPermission).not.toHaveBeenCalled();
});

it('asks for permission once, also after a return to the app', async () => {
  const { store, services } = await renderWithoutPermission();
  await leaveAndReturn(store);
  expect(services.microphone.requestPermission).toHaveBeenCalledTimes(1);
});

it('links to the system settings when permission is denied', async () => {
  const { services } = await renderWithoutPermission();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(services.microphone.openSystemSettings).toHaveBeenCalled();
});

it('recovers on return when permission was granted in the system settings', async () => {
  const { store, services } = await renderWithoutPermission();
  services.microphone.isPermissionGranted = true;
  await leaveAndReturn(store);
  expect(screen.getByRole('radio', { name: 'Chromatic' })).toBeOnTheScreen();
});

it('releases the microphone on leaving the screen', async () => {
  const { services } = await renderApp('/tuner');
  act(() => router.push('/streak'));
  await advanceTime();
  expect(services.microphone.stream).toBeNull();
});

it('releases the microphone in the background', async () => {
  const { store, services } = await renderApp('/tuner');
  await dispatchAction(store, foregroundChanged(false));
  expect(services.microphone.stream).toBeNull();
});

it('listens again on return from the background', async () => {
  const { store, services } = await renderApp('/tuner');
  await leaveAndReturn(store);
  expect(services.microphone.stream).toMatchObject({ sampleRate: 44_100 });
});

it('keeps the screen awake only while listening', async () => {
  const { store, services } = await renderApp('/tuner');
  const lockCountWhileListening = services.screenWakeLock.lockCount;
  await dispatchAction(store, foregroundChanged(false));
  expect([lockCountWhileListening, services.screenWakeLock.lockCount]).toEqual([1, 0]);
});

it('starts on Retry after a failed start', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = createFakeServices();
  services.microphone.start.mockRejectedValueOnce(new Error('Device is busy'));
  await renderApp('/tuner', services);
  await pressControl('button', 'Retry');
  expect(services.microphone.stream).not.toBeNull();
});
