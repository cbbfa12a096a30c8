import { useTranslation } from 'react-i18next';

import { useSoundToggle } from '../playback/useSoundToggle';
import type { SoundToggle } from '../playback/useSoundToggle';

import { useToneLookup } from './useToneLookup';

export interface PlayableTone extends SoundToggle {
  name: string;
  frequencyText: string;
  /** For screen readers: Solfeggio Mi, 528 Hz */
  spokenName: string;
  /** For screen readers: what `togglePlayback` does next. */
  toggleLabel: string;
}

/** Returns null for a deleted tone, whose row can render once more before its list removes it. */
export function usePlayableTone(toneId: string): PlayableTone | null {
  const { t } = useTranslation();
  const findTone = useToneLookup();
  const { isPlaying, togglePlayback } = useSoundToggle({ kind: 'tone', toneId });

  const description = findTone(toneId);
  if (description === undefined) return null;
  const { name, frequencyText } = description;
  const spokenName = `${name}, ${frequencyText}`;
  const toggleLabel = t(`tones.actions.${isPlaying ? 'stop' : 'play'}`, { tone: spokenName });
  return { name, frequencyText, spokenName, toggleLabel, isPlaying, togglePlayback };
}
