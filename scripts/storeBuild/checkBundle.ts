import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const HERMES_BYTECODE_MAGIC = 0x1f1903c103bc1fc6n;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|bench)\/|^\/(src|integrations)\/.*\.test\.tsx?$/;

/** Their presence also proves that the source map's paths have the form that the pattern expects. */
const REQUIRED_MODULES = ['/index.ts', '/src/App.tsx', '/integrations/createStoreServices.ts'];

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

/** Checks one exported bundle through its source map, and returns its module count. */
export function checkBundle(exportDirectory: string, platform: 'ios' | 'android'): number {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  const metadata: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const bundlePath = path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  const magicNumber = readFileSync(bundlePath).readBigUInt64LE();
  assert.equal(magicNumber, HERMES_BYTECODE_MAGIC, `${bundlePath} is not Hermes bytecode`);

  for (const modulePath of REQUIRED_MODULES) {
    assert.ok(sources.includes(modulePath), `The ${platform} bundle lacks ${modulePath}`);
  }
  for (const modulePath of sources) {
    const message = `The ${platform} bundle contains ${modulePath}`;
    assert.doesNotMatch(modulePath, DEVELOPMENT_MODULE_PATTERN, message);
  }
  return sources.length;
}
