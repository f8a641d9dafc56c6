import { expect, test } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';
import { DEFAULT_TRAINER_CONFIG } from '@/shared/music/trainerConfig';

import { findSongChanges } from './songChanges';

const storedSong = { ...DEFAULT_CLICK_SETTINGS, id: 'song', name: 'Night Bus', bpm: 96 };
const armedTrainer = { config: DEFAULT_TRAINER_CONFIG };

function createPlaybackState(clickFields, trainer = null) {
  return { click: { ...DEFAULT_CLICK_SETTINGS, ...clickFields }, trainer };
}

test('a song played as saved has no changes', () => {
  expect(findSongChanges(storedSong, createPlaybackState({ bpm: 96 }))).toBeNull();
});

test('a new tempo is a change', () => {
  expect(findSongChanges(storedSong, createPlaybackState({ bpm: 96.1 }))).toMatchObject({
    bpm: 96.1,
  });
});

test('the tempo of an armed trainer is not a change', () => {
  expect(findSongChanges(storedSong, createPlaybackState({ bpm: 84 }, armedTrainer))).toBeNull();
});

test('a change made while a trainer is armed keeps the saved tempo', () => {
  const state = createPlaybackState({ bpm: 84, subdivision: 'triplet' }, armedTrainer);

  expect(findSongChanges(storedSong, state)).toMatchObject({ bpm: 96, subdivision: 'triplet' });
});
