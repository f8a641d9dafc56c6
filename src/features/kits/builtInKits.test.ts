import { describe, expect, it } from 'vitest';

import { BUILT_IN_KIT_IDS, GHOST_GAIN, SOUND_ROLES } from '@/shared/music/kits';

import { KIT_RECIPES } from './builtInKits';
import { loadSamples } from './sounds/loadSamples';
import { getPeak, synthesizeSound } from './sounds/synthesizeSound';
import { getOverlapBound } from '../../../test/sounds/getOverlapBound';
import { measureSound } from '../../../test/sounds/measureSound';
import { NAMED_RECIPES } from '../../../test/sounds/namedRecipes';

const FULL_LOUDNESS_KIT_IDS = BUILT_IN_KIT_IDS.filter((kitId) => kitId !== 'soft');
const EXPECTED_LUFS = { accent: -22, normal: -25, ghost: -27.5 };

it('measures a full-scale 997 Hz sine at the -3.01 LUFS that ITU-R BS.1770 specifies', () => {
  const sine = Float32Array.from({ length: 19_200 }, (_, frame) =>
    Math.sin((2 * Math.PI * 997 * frame) / 48_000),
  );
  expect(measureSound(sine, 48_000).loudnessLufs).toBeCloseTo(-3.01, 1);
});

it('synthesises the same noise every time', () => {
  const snare = KIT_RECIPES.drum.normal;
  expect(synthesizeSound(snare, 48_000)).toEqual(synthesizeSound(snare, 48_000));
});

describe.each([44_100, 48_000])('levels at %i Hz', (sampleRate) => {
  const measureRecipe = (recipe) => measureSound(loadSamples(recipe, sampleRate), sampleRate);

  describe.each(NAMED_RECIPES)('$name', ({ recipe }) => {
    const measurement = measureRecipe(recipe);

    it('reaches half of its peak within 1.5 ms', () => {
      expect(measurement.attackMs).toBeLessThan(1.5);
    });

    it('lasts less than 200 ms', () => {
      expect(measurement.durationMs).toBeLessThan(200);
    });

    it('has a DC offset below 0.5%', () => {
      expect(measurement.dcOffset).toBeLessThan(0.005);
    });

    it('has over a third of its energy above 400 Hz', () => {
      expect(measurement.speakerEnergyShare).toBeGreaterThan(1 / 3);
    });
  });

  describe.each(SOUND_ROLES)('the %s sound', (role) => {
    it.each(FULL_LOUDNESS_KIT_IDS)('of %s is within 1 LU of the common loudness', (kitId) => {
      const { loudnessLufs } = measureRecipe(KIT_RECIPES[kitId][role]);
      expect(Math.abs(loudnessLufs - EXPECTED_LUFS[role])).toBeLessThan(1);
    });

    it('of soft is 5 LU quieter', () => {
      const { loudnessLufs } = measureRecipe(KIT_RECIPES.soft[role]);
      expect(loudnessLufs).toBeCloseTo(EXPECTED_LUFS[role] - 5, 0);
    });
  });

  it.each(BUILT_IN_KIT_IDS)('%s has an accent over 2 LU louder on a phone speaker', (kitId) => {
    const accent = measureRecipe(KIT_RECIPES[kitId].accent);
    const normal = measureRecipe(KIT_RECIPES[kitId].normal);
    expect(accent.speakerLoudnessLufs - normal.speakerLoudnessLufs).toBeGreaterThan(2);
  });
});

describe.each([16_000, 24_000, 44_100, 48_000, 96_000])('samples at %i Hz', (sampleRate) => {
  const sounds = NAMED_RECIPES.map(({ name, recipe }) => ({
    name,
    samples: loadSamples(recipe, sampleRate),
  }));
  const listFailingNames = (predicate) =>
    sounds.filter(({ samples }) => !predicate(samples)).map(({ name }) => name);

  it('are audible on the first frame, even at the ghost gain', () => {
    expect(listFailingNames((samples) => Math.abs(samples[0]) * GHOST_GAIN > 0.008)).toEqual([]);
  });

  it('stay below -60 dB in the last millisecond, so the end does not pop', () => {
    const frameCount = Math.round(sampleRate / 1000);
    expect(listFailingNames((samples) => getPeak(samples.slice(-frameCount)) < 0.001)).toEqual([]);
  });

  it.each(BUILT_IN_KIT_IDS)('cannot sum over 1 with the subdivisions of %s', (kitId) => {
    const beatSounds = sounds.map(({ samples }) => samples);
    const tickSound = loadSamples(KIT_RECIPES[kitId].ghost, sampleRate);
    expect(getOverlapBound(beatSounds, tickSound, sampleRate)).toBeLessThanOrEqual(1);
  });
});
