import { describe, expect, test } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';
import { DEFAULT_TRAINER_CONFIG } from '@/shared/music/trainerConfig';

import { createTestPlayback, startTestPlayback } from '../../../test/doubles/testPlayback';
import { listLabels, listOffsetsMs } from '../../../test/support/playedSounds';

describe('an audition', () => {
  const click = { ...DEFAULT_CLICK_SETTINGS, bpm: 60, kitId: 'wood' };

  async function startAudition(playback) {
    playback.playAudition(click);
    await expect.poll(() => playback.getState().status, { interval: 1 }).toBe('playing');
  }

  test('plays without the trainer and practice tools, and leaves them unchanged', async () => {
    const { playback, context } = await createTestPlayback();
    playback.armTrainer(DEFAULT_TRAINER_CONFIG);
    playback.updatePractice({ countInEnabled: true });
    const stateBefore = playback.getState();
    await startAudition(playback);
    context.advanceTime(2.5);
    playback.stopAudition();
    expect(listOffsetsMs(context)).toEqual([0, 1000, 2000]);
    expect(playback.getState()).toEqual(stateBefore);
  });

  test('replaces the working click', async () => {
    const { playback, context } = await startTestPlayback();
    context.advanceTime(0.2);
    await startAudition(playback);
    context.advanceTime(1.5);
    expect(listLabels(context)).toEqual(['classic accent', 'wood accent', 'wood normal']);
  });

  test('takes a new kit without restarting', async () => {
    const { playback, context } = await createTestPlayback();
    await startAudition(playback);
    context.advanceTime(0.5);
    playback.playAudition({ ...click, kitId: 'drum' });
    context.advanceTime(1);
    expect(listLabels(context)).toEqual(['wood accent', 'drum normal']);
  });

  test('stopAudition does not stop the working click', async () => {
    const { playback } = await startTestPlayback();
    playback.stopAudition();
    expect(playback.getState().status).toBe('playing');
  });
});

describe('a preview', () => {
  const createNotes = (kitId) => [
    { sound: { kitId, role: 'accent' }, offsetSec: 0, gain: 1 },
    { sound: { kitId, role: 'normal' }, offsetSec: 0.4, gain: 1 },
  ];

  test('plays between the clicks without moving them', async () => {
    const { playback, context } = await startTestPlayback();
    context.advanceTime(0.2);
    await playback.playPreview(createNotes('drum'));
    context.advanceTime(1);
    expect(listOffsetsMs(context)).toEqual([0, 239, 500, 639, 1000]);
  });

  test('replaces the previous preview', async () => {
    const { playback, context } = await createTestPlayback();
    await playback.playPreview(createNotes('drum'));
    context.advanceTime(0.3);
    await playback.playPreview(createNotes('soft'));
    context.advanceTime(1);
    expect(listLabels(context)).toEqual(['drum accent', 'soft accent', 'soft normal']);
  });

  test('is ended by Start', async () => {
    const { playback, context } = await createTestPlayback();
    await playback.playPreview(createNotes('drum'));
    context.advanceTime(0.3);
    await playback.startPlayback();
    context.advanceTime(0.5);
    expect(listLabels(context)).toEqual(['drum accent', 'classic accent']);
  });
});
