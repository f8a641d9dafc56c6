import { describe, expect, it, vi } from 'vitest';

import { createDocumentStorage } from './documentStorage';
import { createMemoryBackend } from '../../../test/doubles/memoryBackend';

const GOOD_TEXT = '{"version":1,"value":7}';

function openStorage(entries = {}) {
  const backend = createMemoryBackend(new Map(Object.entries(entries)));
  const failures = [];
  const storage = createDocumentStorage(backend, (failure) => failures.push(failure));
  return { storage, backend, failures };
}

it('omits a missing document without a failure', async () => {
  const { storage, failures } = openStorage({ 'barline:good': GOOD_TEXT });
  expect(await storage.readDocuments(['missing', 'good'], Number)).toEqual([7]);
  expect(failures).toEqual([]);
});

it('applies writes in call order when the first is slower', async () => {
  const { storage, backend } = openStorage();
  const { multiSet } = backend;
  vi.spyOn(backend, 'multiSet').mockImplementationOnce(async (pairs) => {
    await new Promise(setImmediate);
    await multiSet(pairs);
  });
  await Promise.all([storage.writeDocuments([['key', 1]]), storage.writeDocuments([['key', 2]])]);
  expect(await storage.readDocuments(['key'], Number)).toEqual([2]);
});

it('reports a failed write and runs the next', async () => {
  const { storage, backend, failures } = openStorage();
  vi.spyOn(backend, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  expect(await storage.writeDocuments([['key', 1]])).toBe(false);
  expect(await storage.writeDocuments([['key', 2]])).toBe(true);
  expect(failures).toEqual(['writeFailed']);
});

describe.each(['{"version":1,"val', '', 'null', '{"value":7}'])('the corrupt text %j', (text) => {
  it('moves to quarantine, which frees its key', async () => {
    const { storage, backend, failures } = openStorage({ 'barline:key': text });
    expect(await storage.readDocuments(['key'], Number)).toEqual([]);
    await storage.writeDocuments([['key', 7]]);
    expect([...backend.entries]).toEqual([
      [expect.stringMatching(/^barline-quarantine:\d+:barline:key$/), text],
      ['barline:key', GOOD_TEXT],
    ]);
    expect(failures).toEqual(['readFailed']);
  });
});

describe('never overwrites', () => {
  it('a corrupt document that could not be copied to quarantine', async () => {
    const { storage, backend } = openStorage({ 'barline:key': '{' });
    vi.spyOn(backend, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    await storage.readDocuments(['key'], Number);
    expect(await storage.writeDocuments([['key', 1]])).toBe(false);
    expect([...backend.entries]).toEqual([['barline:key', '{']]);
  });

  it('a document of a newer format version', async () => {
    const text = '{"version":2,"value":7}';
    const { storage, backend } = openStorage({ 'barline:key': text });
    expect(await storage.readDocuments(['key'], Number, () => 0)).toEqual([]);
    expect(await storage.writeDocuments([['key', 1]])).toBe(false);
    expect([...backend.entries]).toEqual([['barline:key', text]]);
  });

  it('a document that the backend failed to read, and reads the others', async () => {
    const { storage, backend } = openStorage({
      'barline:bad': GOOD_TEXT,
      'barline:good': GOOD_TEXT,
    });
    const { multiGet } = backend;
    backend.multiGet = (keys) =>
      keys.includes('barline:bad') ? Promise.reject(new Error('I/O error')) : multiGet(keys);
    expect(await storage.readDocuments(['bad', 'good'], Number)).toEqual([7]);
    expect(await storage.writeDocuments([['bad', 1]])).toBe(false);
    expect(await storage.writeDocuments([['good', 1]])).toBe(true);
  });

  it('documents whose keys could not be listed', async () => {
    const { storage, backend } = openStorage({ 'barline:preset:a': GOOD_TEXT });
    vi.spyOn(backend, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    expect(await storage.listKeys('preset:')).toEqual([]);
    expect(await storage.writeDocuments([['preset:a', 1]])).toBe(false);
  });
});
