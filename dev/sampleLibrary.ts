import type { PresetDraft, RecordDraft } from '@/shared/library/libraryStore';
import { getGroupingAccents } from '@/shared/music/accents';
import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';
import { DEFAULT_TRAINER_CONFIG } from '@/shared/music/trainerConfig';

type SampleSong = Pick<PresetDraft, 'name' | 'bpm'> & Partial<PresetDraft>;

/** A bar with an accent on the first beat of each group. */
function createBar(...groupSizes: number[]): Pick<PresetDraft, 'beatsPerBar' | 'accents'> {
  const accents = getGroupingAccents(groupSizes.join('+'));
  return { beatsPerBar: accents.length, accents };
}

/** The presets' ids are the setlist's id followed by `-1`, `-2` and so on. */
function createSetlist(setlistId: string, name: string, songs: SampleSong[]): RecordDraft[] {
  const presets = songs.map((song, index): PresetDraft => ({
    ...DEFAULT_CLICK_SETTINGS,
    kind: 'preset',
    id: `${setlistId}-${index + 1}`,
    setlistId,
    trainer: null,
    ...song,
  }));
  return [{ kind: 'setlist', id: setlistId, name }, ...presets];
}

export const SAMPLE_LIBRARY: RecordDraft[] = [
  {
    kind: 'kit',
    id: 'sample-kit',
    name: 'Rehearsal room',
    builtIn: false,
    premium: true,
    sounds: {
      accent: { kitId: 'percussion', role: 'accent' },
      normal: { kitId: 'wood', role: 'normal' },
      ghost: { kitId: 'drum', role: 'ghost' },
    },
  },
  ...createSetlist('sample-friday', 'Friday set', [
    { name: 'Opening Number', bpm: 148 },
    {
      name: 'Harbour Lights',
      bpm: 132.5,
      subdivision: 'eighth',
      swing: 58,
      accents: ['accent', 'normal', 'ghost', 'mute'],
    },
    { name: 'Slow Waltz', bpm: 84, ...createBar(3), kitId: 'wood' },
    { name: 'Seven Steps Home', bpm: 112, ...createBar(2, 2, 3), beatUnit: 8 },
    { name: 'Night Bus', bpm: 96, subdivision: 'sixteenth', kitId: 'sample-kit' },
    { name: 'Last Orders', bpm: 176, ...createBar(3, 2) },
    { name: 'Encore', bpm: 120, ...createBar(3, 3, 3, 3), beatUnit: 8 },
  ]),
  ...createSetlist('sample-practice', 'Daily practice', [
    { name: 'Long tones', bpm: 60, kitId: 'soft' },
    { name: 'Major scales', bpm: 80, subdivision: 'sixteenth', trainer: DEFAULT_TRAINER_CONFIG },
    { name: 'Arpeggios', bpm: 72, subdivision: 'triplet' },
  ]),
  ...createSetlist('sample-ceilidh', 'Wedding ceilidh', [
    { name: 'Grand March', bpm: 108, ...createBar(2) },
    { name: 'Jig set', bpm: 116, ...createBar(3, 3), beatUnit: 8, tempoUnit: 'dottedQuarter' },
    { name: 'Reel set', bpm: 112, ...createBar(2), beatUnit: 2, tempoUnit: 'half' },
    { name: 'First Dance', bpm: 138, ...createBar(3) },
  ]),
];
