import { expect, test, vi } from 'vitest';

import { createSettingsStore } from '@/shared/settings/settingsStore';
import { createDocumentStorage } from '@/shared/storage/documentStorage';

import { connectDiagnostics } from './connectDiagnostics';
import { createMemoryBackend } from '../../../test/doubles/memoryBackend';
import { createPresetDraft } from '../../../test/doubles/testLibrary';
import { createTestPlayback } from '../../../test/doubles/testPlayback';

async function launchApp({ backend = createMemoryBackend(), newId = 'first-id' } = {}) {
  const diagnostics = { enableReporting: vi.fn(), disableReporting: vi.fn(), recordUsage: vi.fn() };
  const storage = createDocumentStorage(backend, vi.fn());
  const settings = await createSettingsStore(storage);
  const { playback, context } = await createTestPlayback();
  await connectDiagnostics({ diagnostics, settings, storage, playback, createId: () => newId });
  return { backend, diagnostics, settings, playback, context };
}

test('reports under the same install id on every launch', async () => {
  const { backend } = await launchApp();

  const { diagnostics } = await launchApp({ backend, newId: 'second-id' });

  expect(diagnostics.enableReporting.mock.calls).toEqual([['first-id']]);
});

test('follows the Privacy switch', async () => {
  const { diagnostics, settings } = await launchApp();

  settings.updateSettings({ diagnosticsEnabled: false });
  expect(diagnostics.disableReporting).toHaveBeenCalledOnce();

  settings.updateSettings({ diagnosticsEnabled: true });
  expect(diagnostics.enableReporting).toHaveBeenCalledTimes(2);
});

test('never starts reporting on a launch after the user switched it off', async () => {
  const { backend, settings } = await launchApp();
  settings.updateSettings({ diagnosticsEnabled: false });
  await vi.waitUntil(() => backend.entries.has('barline:settings'));

  const { diagnostics } = await launchApp({ backend });

  expect(diagnostics.enableReporting).not.toHaveBeenCalled();
});

test('records each feature in use once, without the name of the song', async () => {
  const { diagnostics, playback, context } = await launchApp();
  playback.loadPreset(createPresetDraft('song', 'setlist', { name: 'Harbour Lights' }));
  playback.updatePractice({ countInEnabled: true });

  await playback.startPlayback();
  context.advanceTime(10);

  expect(diagnostics.recordUsage.mock.calls).toEqual([
    ['feature', 'playback'],
    ['feature', 'setlist'],
    ['feature', 'countIn'],
  ]);
});
