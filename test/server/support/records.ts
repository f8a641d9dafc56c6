import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';
import type { Preset, Setlist } from '@/shared/records/records';

export const BASE_TIME_MS = Date.parse('2026-03-01T12:00:00.000Z');

export function createTimestamp(offsetMs: number): string {
  return new Date(BASE_TIME_MS + offsetMs).toISOString();
}

/** `fields` is untyped so that a test can add unknown fields and invalid values. */
export function createSetlist(id: string, fields: object = {}): Setlist {
  const updatedAt = createTimestamp(0);
  return { kind: 'setlist', id, name: 'Friday', order: 0, updatedAt, deleted: false, ...fields };
}

export function createPreset(id: string, fields: object = {}): Preset {
  return {
    ...createSetlist(id),
    ...DEFAULT_CLICK_SETTINGS,
    kind: 'preset',
    setlistId: 'setlist',
    trainer: null,
    ...fields,
  };
}

export function createIds(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}

export function createSetlists(prefix: string, count: number): Setlist[] {
  return createIds(prefix, count).map((id) => createSetlist(id));
}
