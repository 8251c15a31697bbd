import type { SharingService } from '../../src/services/types';

export const createFakeSharing = () => {
  const sharedTexts: string[] = [];
  const sharedFiles: { fileName: string; contents: string }[] = [];
  let clipboardText = '';

  const service: SharingService = {
    copyText(text) {
      clipboardText = text;
    },
    readClipboardText: async () => clipboardText,
    shareText: async text => void sharedTexts.push(text),
    shareCsvFile: async (fileName, contents) =>
      void sharedFiles.push({ fileName, contents }),
  };
  return { ...service, sharedTexts, sharedFiles };
};
