import Clipboard from '@react-native-clipboard/clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingService } from '../types';

// A file name can come from a session name. File parses it as part of a URI.
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]^{}`]/g;

export const sharing: SharingService = {
  copyText: text => Clipboard.setString(text),
  readClipboardText: () => Clipboard.getString(),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile(fileName, contents) {
    const file = new File(
      Paths.cache,
      fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'),
    );
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
