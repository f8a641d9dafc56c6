import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { advanceTimers, renderApp } from '../../../../test/native/renderApp';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create = () => mockFiles.set(this.uri, '');
    write = (content) => mockFiles.set(this.uri, content);
    arrayBuffer = async () => Uint8Array.from(mockFiles.get(this.uri)).buffer;
  },
}));

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

async function openFile(bytes) {
  const asset = { uri: 'file:///cache/picked', name: 'Gig.txt', size: bytes.length };
  mockFiles.set(asset.uri, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderApp({ path: 'import' });
  await pressButton('Open a file');
}

async function shareSampleSetlist(formatName) {
  await renderApp({ path: 'setlists/sample-friday', hasSample: true });
  await pressButton('Share setlist');
  await pressButton(formatName);
}

it('imports a picked file into a setlist named after it', async () => {
  await openFile(Buffer.from('\uFEFFCafé 🎷 (84, 3/4)'));

  await pressButton('Import 1 song');

  expect(screen.getByRole('heading', { name: 'Gig' })).toBeOnTheScreen();
  expect(screen.getByText('Café 🎷')).toBeOnTheScreen();
});

it('refuses a picked file over 2 MB', async () => {
  await openFile(Buffer.alloc(2 * 1024 * 1024 + 1));

  expect(screen.getByText(/larger than 2 MB/)).toBeOnTheScreen();
});

it('passes a CSV file in the cache to the share sheet', async () => {
  await shareSampleSetlist(/As a CSV file/);

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(mockFiles.get(uri)).toContain('Harbour Lights,132.5,quarter,4/4');
  expect(options.mimeType).toBe('text/csv');
});

it('passes text to the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSampleSetlist(/As text/);

  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringContaining('2. Harbour Lights - 132.5 BPM'),
  });
});
