import type { Recipe } from './recipe';
import { synthesizeSound } from './synthesizeSound';

const cacheBySampleRate = new Map<number, Map<Recipe, Float32Array<ArrayBuffer>>>();

/** Synthesises `recipe` on first use, and returns the same array from then on. */
export function loadSamples(recipe: Recipe, sampleRate: number): Float32Array<ArrayBuffer> {
  const cache = cacheBySampleRate.get(sampleRate) ?? new Map<Recipe, Float32Array<ArrayBuffer>>();
  const samples = cache.get(recipe) ?? synthesizeSound(recipe, sampleRate);
  cache.set(recipe, samples);
  cacheBySampleRate.set(sampleRate, cache);
  return samples;
}
