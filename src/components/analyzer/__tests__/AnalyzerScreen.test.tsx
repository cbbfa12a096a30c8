import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { feedMicrophone } from '@/testing/feedMicrophone';
import { pressControl } from '@/testing/pressControl';
import { renderApp } from '@/testing/renderApp';
import {
  generatePartials,
  generatePinkNoise,
  generateSilence,
  generateSine,
} from '@/testing/signals';

const options = { sampleRate: 48000, durationSeconds: 0.8 };
const bowl = generatePartials({
  ...options,
  partials: [
    { frequencyHz: 210.4 },
    { frequencyHz: 580, levelDb: -8 },
    { frequencyHz: 1090, levelDb: -20 },
  ],
});

async function openAnalyzer(signal) {
  const { services } = await renderApp('/analyzer');
  await feedMicrophone(services.microphone, signal);
  return services.microphone;
}

describe('AnalyzerScreen', () => {
  it('listens at 48 kHz', async () => {
    const microphone = await openAnalyzer(generateSilence(options));
    expect(microphone.stream.sampleRate).toBe(48000);
  });

  it('shows the frequency, note and cents of a bowl', async () => {
    await openAnalyzer(bowl);
    expect(screen.getByLabelText(/^210\.4 Hz, G sharp 3\s+\+23 cents$/)).toBeOnTheScreen();
  });

  it('lists the three loudest peaks with their levels', async () => {
    await openAnalyzer(bowl);
    expect(screen.getAllByTestId('level-row').map((row) => row.props['aria-label'])).toEqual([
      '210.4 Hz, G sharp 3, about 76 decibels',
      '580.0 Hz, D 5, about 68 decibels',
      '1,090.0 Hz, C sharp 6, about 56 decibels',
    ]);
  });

  it('asks for a sound and cannot save in silence', async () => {
    await openAnalyzer(generateSilence(options));
    expect(screen.getByText('Play, sing or strike a bowl')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save as tone' })).toBeDisabled();
  });

  it('says that noise has no clear tone', async () => {
    await openAnalyzer(generatePinkNoise(options));
    expect(screen.getByText('Sound, but no clear tone')).toBeOnTheScreen();
  });

  it('keeps the reading during a hold and follows the sound again after it', async () => {
    const microphone = await openAnalyzer(bowl);

    fireEvent.press(screen.getByRole('button', { name: 'Hold' }));
    await feedMicrophone(microphone, generateSine({ ...options, frequencyHz: 330 }));
    expect(screen.getByText('210.4')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
    await feedMicrophone(microphone, generateSine({ ...options, frequencyHz: 440 }));
    expect(screen.getByText('440.0')).toBeOnTheScreen();
  });

  it.each([
    [210.43, '210.4'],
    [19.8, '20.0'],
  ])('passes a reading of %f Hz to the save sheet as %s', async (frequencyHz, hz) => {
    await openAnalyzer(generateSine({ ...options, frequencyHz }));
    const navigate = jest.spyOn(router, 'navigate').mockImplementationOnce(() => {});

    await pressControl('button', 'Save as tone');

    expect(navigate).toHaveBeenLastCalledWith({
      pathname: '/save-tone',
      params: { hz, waveform: 'sine' },
    });
  });
});
