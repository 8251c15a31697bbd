import {
  countCodePoints,
  MAX_DEVICE_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SESSION_NAME_LENGTH,
} from '../limits';
import { fail, succeed, type Result } from '../result';

const checkLength = (text: string, maxLength: number): Result<string> => {
  const excessLength = countCodePoints(text) - maxLength;
  return excessLength > 0
    ? fail(`Use at most ${maxLength} characters (${excessLength} too many).`)
    : succeed(text);
};

const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim();

/** A required single line, such as a name or a title. */
export const parseLabel = (
  text: string,
  maxLength: number,
  emptyMessage: string,
): Result<string> => {
  const label = collapseWhitespace(text);
  return label === '' ? fail(emptyMessage) : checkLength(label, maxLength);
};

export const parseDeviceName = (text: string) =>
  parseLabel(text, MAX_DEVICE_NAME_LENGTH, 'Enter a name for this device.');

export const parseSessionName = (text: string) =>
  checkLength(collapseWhitespace(text), MAX_SESSION_NAME_LENGTH);

/** Required text that keeps its line breaks. */
export const parseParagraphs = (
  text: string,
  maxLength: number,
  emptyMessage: string,
): Result<string> => {
  const paragraphs = text.replace(/\r\n?/g, '\n').trim();
  return paragraphs === ''
    ? fail(emptyMessage)
    : checkLength(paragraphs, maxLength);
};

export const parseNote = (text: string) =>
  parseParagraphs(text, MAX_NOTE_LENGTH, 'Type a note first.');
