import { describe, expect, it, vi } from 'vitest';

import { getBuiltInSounds } from './builtInKits';
import { createSoundBank } from './createSoundBank';
import { synthesizeSound } from './sounds/synthesizeSound';
import { createKitDraft, openTestLibrary } from '../../../test/doubles/testLibrary';

vi.mock('./sounds/synthesizeSound', { spy: true });

const KICK = { kitId: 'drum', role: 'accent' };
const HI_HAT = { kitId: 'drum', role: 'ghost' };
const SHAKER = { kitId: 'percussion', role: 'ghost' };
const CUSTOM_SOUNDS = { accent: KICK, normal: HI_HAT, ghost: SHAKER };

async function openSoundBank({ isPremium = true, sounds = CUSTOM_SOUNDS } = {}) {
  const { library } = await openTestLibrary();
  await library.saveRecords([{ ...createKitDraft('custom'), sounds }]);
  return { library, soundBank: createSoundBank({ library, isPremium: () => isPremium }) };
}

describe('resolveKit', () => {
  it.each([
    ['wood', 'wood'],
    ['drum', 'classic'],
    ['custom', 'classic'],
  ])('resolves %s to %s on the free tier', async (kitId, expectedKitId) => {
    const { soundBank } = await openSoundBank({ isPremium: false });
    expect(soundBank.resolveKit(kitId)).toEqual(getBuiltInSounds(expectedKitId));
  });

  it('resolves a premium kit for a premium user', async () => {
    const { soundBank } = await openSoundBank();
    expect(soundBank.resolveKit('drum')).toEqual(getBuiltInSounds('drum'));
  });

  it('resolves a custom kit to its sounds', async () => {
    const { soundBank } = await openSoundBank();
    expect(soundBank.resolveKit('custom')).toEqual(CUSTOM_SOUNDS);
  });

  it('resolves a deleted kit to Classic', async () => {
    const { soundBank, library } = await openSoundBank();
    await library.deleteRecord({ kind: 'kit', id: 'custom' });
    expect(soundBank.resolveKit('custom')).toEqual(getBuiltInSounds('classic'));
  });

  it('replaces a sound of an unknown kit with the Classic sound', async () => {
    const sounds = { ...CUSTOM_SOUNDS, accent: { kitId: 'constructor', role: 'accent' } };
    const { soundBank } = await openSoundBank({ sounds });
    expect(soundBank.resolveKit('custom').accent).toEqual({ kitId: 'classic', role: 'accent' });
  });

  it('replaces a sound that is too long for subdivisions with the ghost sound of its kit', async () => {
    const { soundBank } = await openSoundBank({ sounds: { ...CUSTOM_SOUNDS, ghost: KICK } });
    expect(soundBank.resolveKit('custom').ghost).toEqual(HI_HAT);
  });
});

describe('getSamples', () => {
  it('synthesises only the requested sound', async () => {
    vi.mocked(synthesizeSound).mockClear();
    const { soundBank } = await openSoundBank();
    soundBank.getSamples(soundBank.resolveKit('wood').accent, 48_000);
    expect(synthesizeSound).toHaveBeenCalledTimes(1);
  });

  it('returns the same array for equal arguments', async () => {
    const { soundBank } = await openSoundBank();
    expect(soundBank.getSamples({ ...KICK }, 48_000)).toBe(soundBank.getSamples(KICK, 48_000));
  });

  it('keeps the duration at another sample rate', async () => {
    const { soundBank } = await openSoundBank();
    const frameCount = soundBank.getSamples(KICK, 48_000).length;
    expect(soundBank.getSamples(KICK, 24_000)).toHaveLength(frameCount / 2);
  });
});
