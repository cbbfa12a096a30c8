import { screen } from '@testing-library/react-native';

import { selectSnapshots } from '@/src/store/snapshots/snapshotsSlice';
import { createFakeServices } from '@/testing/createFakeServices';
import { feedMicrophone } from '@/testing/feedMicrophone';
import { pressControl } from '@/testing/pressControl';
import { renderApp } from '@/testing/renderApp';
import { generateSilence, generateSine } from '@/testing/signals';

const options = { sampleRate: 48000, durationSeconds: 1 };
const sine = generateSine({ ...options, frequencyHz: 261.6, levelDbfs: -23.01 });

async function openSpectrum(signal) {
  const app = await renderApp('/spectrum');
  await feedMicrophone(app.services.microphone, signal);
  return app;
}

async function pressSnapshot() {
  await pressControl('button', 'Snapshot');
}

describe('SpectrumScreen', () => {
  it('shows the peak, its note, the level and the share of its band', async () => {
    await openSpectrum(sine);
    expect(screen.getByLabelText('Peak Hz: 261.6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note: C4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total dB: ≈74')).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('shows zeros and dashes in silence', async () => {
    await openSpectrum(generateSilence(options));
    expect(screen.getByText('No sound yet')).toBeOnTheScreen();
    expect(screen.getAllByText('0%')).toHaveLength(12);
    expect(screen.getByLabelText('Total dB: —')).toBeOnTheScreen();
  });

  it('saves the levels with the current time and confirms it', async () => {
    const { store } = await openSpectrum(sine);

    await pressSnapshot();

    const [snapshot] = selectSnapshots(store.getState());
    expect(snapshot.takenAt).toBe(new Date().toISOString());
    expect(snapshot.bandsDb[4]).toBe(74);
    expect(screen.getByText('Snapshot saved')).toBeOnTheScreen();
  });

  it('keeps a snapshot that cannot be written, and does not call it saved', async () => {
    const { store, services } = await openSpectrum(sine);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await pressSnapshot();

    expect(selectSnapshots(store.getState())).toHaveLength(1);
    expect(screen.queryByText('Snapshot saved')).toBeNull();
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  it('cannot take a snapshot while the microphone starts', async () => {
    const services = createFakeServices();
    services.microphone.checkPermission.mockReturnValue(new Promise(() => {}));
    await renderApp('/spectrum', services);
    expect(screen.getByText('Starting the microphone…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Snapshot' })).toBeDisabled();
  });
});
