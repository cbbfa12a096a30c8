import { useSoundDescriber } from '../playback/useSoundDescriber';
import type { SoundDescription } from '../playback/useSoundDescriber';

/** Returns a function that describes a preset or custom tone, or returns undefined if it is deleted. */
export function useToneLookup(): (toneId: string | undefined) => SoundDescription | undefined {
  const describeSound = useSoundDescriber();
  return (toneId) =>
    toneId === undefined ? undefined : (describeSound({ kind: 'tone', toneId }) ?? undefined);
}
