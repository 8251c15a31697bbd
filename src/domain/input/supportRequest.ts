import * as v from 'valibot';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '../limits';
import { fail, succeed, type Result } from '../result';
import { normalizeTypedText } from './normalize';
import { parseParagraphs } from './text';

const addressSchema = v.pipe(
  v.string(),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export const parseSupportMessage = (text: string) =>
  parseParagraphs(text, MAX_SUPPORT_MESSAGE_LENGTH, 'Tell us what happened.');

/** Empty text means that the user expects no reply. */
export const parseReplyAddress = (text: string): Result<string | undefined> => {
  const address = normalizeTypedText(text);
  if (address === '') return succeed(undefined);
  return v.is(addressSchema, address)
    ? succeed(address)
    : fail('Enter one address, like name@example.com.');
};
