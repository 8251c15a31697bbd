import { CODE_LENGTH, CODE_PATTERN, PIN_LENGTH } from '../limits';
import { fail, succeed, type Result } from '../result';
import { normalizeTypedText } from './normalize';

const SEPARATORS = /[\s\u2010-\u2015-]/g;

/** A code or PIN as typed so far, in capitals and without separators. */
export const normalizeCredential = (text: string) =>
  normalizeTypedText(text).replace(SEPARATORS, '').toUpperCase();

export const parseCode = (text: string): Result<string> => {
  const code = normalizeCredential(text);
  if (CODE_PATTERN.test(code)) return succeed(code);
  if (/[OI01]/.test(code)) {
    return fail('Codes never contain O, I, 0 or 1. Check it with the host.');
  }
  return /[^A-Z0-9]/.test(code)
    ? fail('A code has only letters A to Z and digits.')
    : fail(`Enter the ${CODE_LENGTH}-character code.`);
};

export const parsePin = (text: string): Result<string> => {
  const pin = normalizeCredential(text);
  return pin.length === PIN_LENGTH && /^\d+$/.test(pin)
    ? succeed(pin)
    : fail(`Enter the ${PIN_LENGTH}-digit PIN.`);
};
