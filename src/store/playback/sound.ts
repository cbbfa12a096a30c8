import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { BINAURAL_BANDS } from '@/src/data/binauralBands';
import { WAVEFORMS } from '@/src/data/waveforms';

export const soundSchema = z.discriminatedUnion('kind', [
  /** A preset or one of the user's own tones. */
  z.object({ kind: z.literal('tone'), toneId: z.string() }),
  /** A tone that is not in the library, such as one attached to a post. */
  z.object({ kind: z.literal('frequency'), hz: z.number(), waveform: z.enum(WAVEFORMS) }),
  z.object({ kind: z.literal('binaural'), band: z.enum(BINAURAL_BANDS) }),
  z.object({ kind: z.literal('generator') }),
  z.object({ kind: z.literal('resequencer') }),
]);

/** Names a sound. The sound settings supply the rest, so a change to them is heard at once. */
export type Sound = z.infer<typeof soundSchema>;

export function isSameSound(first: Sound | null, second: Sound | null): boolean {
  return shallowEqual(first, second);
}
