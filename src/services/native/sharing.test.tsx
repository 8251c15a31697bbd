import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

const mockFiles = new Map();

jest.mock('@react-native-clipboard/clipboard', () => {
  let clipboardText = '';
  return {
    setString: text => (clipboardText = text),
    getString: async () => clipboardText,
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (directory, fileName) {
    const uri = `${directory}/${fileName}`;
    return { uri, create: jest.fn(), write: text => mockFiles.set(uri, text) };
  },
}));

test('reads back copied text', async () => {
  sharing.copyText('K7M4QX');

  expect(await sharing.readClipboardText()).toBe('K7M4QX');
});

test('opens the share sheet with text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('K7M4QX');

  expect(share).toHaveBeenCalledWith({ message: 'K7M4QX' });
});

test('shares CSV contents as a file', async () => {
  await sharing.shareCsvFile('report.csv', 'a,b');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(mockFiles.get(uri)).toBe('a,b');
  expect(options.mimeType).toBe('text/csv');
});

test('replaces path and URI characters in a file name', async () => {
  await sharing.shareCsvFile('AC/DC #2.csv', 'a,b');

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/AC-DC -2.csv');
});
