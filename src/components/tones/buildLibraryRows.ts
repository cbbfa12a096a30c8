import { TONE_GROUPS } from '@/src/data/tones';
import type { LibraryGroup, LibraryTone } from '@/src/store/tones/toneSelectors';

const GROUP_ORDER: LibraryGroup[] = ['custom', ...TONE_GROUPS];

export type LibraryRow =
  | { type: 'heading'; key: string; group: LibraryGroup; hasHighPitchedTone: boolean }
  | { type: 'tone'; key: string; tone: LibraryTone };

/** Lists `tones` by group, each under its heading. A group without tones is omitted. */
export function buildLibraryRows(tones: LibraryTone[]): LibraryRow[] {
  return GROUP_ORDER.flatMap((group): LibraryRow[] => {
    const groupTones = tones.filter((tone) => tone.group === group);
    if (groupTones.length === 0) return [];
    const hasHighPitchedTone = groupTones.some((tone) => tone.isHighPitched);
    return [
      { type: 'heading', key: group, group, hasHighPitchedTone },
      ...groupTones.map((tone): LibraryRow => ({ type: 'tone', key: tone.id, tone })),
    ];
  });
}
