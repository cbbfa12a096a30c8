export const TONE_GROUPS = [
  'solfeggio',
  'chakra',
  'dna',
  'parasite',
  'mood',
  'mosquito',
  'petRepel',
] as const;

export type ToneGroup = (typeof TONE_GROUPS)[number];

export const HYDROGEN_HZ = 1420;
/** HYDROGEN_HZ divided by oxygen's atomic mass of 16, raised by three octaves. */
export const OXYGEN_HZ = 710;

const MIN_HIGH_PITCH_HZ = 15_000;

/** The id, group and layer frequencies of each tone. Ids are stored and posted, so they never change. */
const TONE_ROWS = [
  ['solfeggio-396', 'solfeggio', [396]],
  ['solfeggio-417', 'solfeggio', [417]],
  ['solfeggio-528', 'solfeggio', [528]],
  ['solfeggio-639', 'solfeggio', [639]],
  ['solfeggio-741', 'solfeggio', [741]],
  ['solfeggio-852', 'solfeggio', [852]],
  ['chakra-root', 'chakra', [256]],
  ['chakra-sacral', 'chakra', [288]],
  ['chakra-solar-plexus', 'chakra', [320]],
  ['chakra-heart', 'chakra', [341.3]],
  ['chakra-throat', 'chakra', [384]],
  ['chakra-third-eye', 'chakra', [426.7]],
  ['chakra-crown', 'chakra', [480]],
  ['dna-hydrogen', 'dna', [HYDROGEN_HZ]],
  ['dna-oxygen', 'dna', [OXYGEN_HZ]],
  ['dna-layered', 'dna', [HYDROGEN_HZ, OXYGEN_HZ]],
  ['parasite-465', 'parasite', [465]],
  ['parasite-728', 'parasite', [728]],
  ['parasite-784', 'parasite', [784]],
  ['parasite-880', 'parasite', [880]],
  ['parasite-1552', 'parasite', [1552]],
  ['parasite-2128', 'parasite', [2128]],
  ['mood-174', 'mood', [174]],
  ['mood-285', 'mood', [285]],
  ['mood-432', 'mood', [432]],
  ['mood-963', 'mood', [963]],
  ['mosquito-15000', 'mosquito', [15_000]],
  ['mosquito-18000', 'mosquito', [18_000]],
  ['pet-repel-16000', 'petRepel', [16_000]],
  ['pet-repel-19000', 'petRepel', [19_000]],
] as const satisfies readonly (readonly [string, ToneGroup, readonly number[]])[];

export type PresetToneId = (typeof TONE_ROWS)[number][0];

export interface ToneLayer {
  hz: number;
  gain: number;
}

export interface PresetTone {
  id: PresetToneId;
  group: ToneGroup;
  nameKey: `tones.presets.${PresetToneId}.name`;
  noteKey: `tones.presets.${PresetToneId}.note`;
  /** Sine layers whose gains sum to 1. */
  layers: readonly ToneLayer[];
}

/** In the order of the library. */
export const PRESET_TONES: readonly PresetTone[] = TONE_ROWS.map(([id, group, frequenciesHz]) => ({
  id,
  group,
  nameKey: `tones.presets.${id}.name`,
  noteKey: `tones.presets.${id}.note`,
  layers: frequenciesHz.map((hz) => ({ hz, gain: 1 / frequenciesHz.length })),
}));

/** `id` may come from storage, a link or the server, so an unknown one returns undefined. */
export function findPresetTone(id: string): PresetTone | undefined {
  return PRESET_TONES.find((tone) => tone.id === id);
}

export function getPresetTonesInGroup(group: ToneGroup): PresetTone[] {
  return PRESET_TONES.filter((tone) => tone.group === group);
}

/** True where many adults hear nothing, while children and pets still may. */
export function isHighPitched(frequencyHz: number): boolean {
  return frequencyHz >= MIN_HIGH_PITCH_HZ;
}
