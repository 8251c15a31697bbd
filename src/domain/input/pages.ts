import { MAX_PAGE } from '../limits';
import { fail, succeed, type Result } from '../result';
import { normalizeTypedText } from './normalize';

const parseInRange = (
  text: string,
  noun: string,
  minimum: number,
  maximum: number,
): Result<number> => {
  const digits = normalizeTypedText(text);
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= minimum && value <= maximum
    ? succeed(value)
    : fail(`Enter a ${noun} from ${minimum} to ${maximum}.`);
};

export const parsePageNumber = (text: string, total: number | null) =>
  parseInRange(text, 'page', 1, total ?? MAX_PAGE);

/** Empty text means that there is no total. */
export const parsePageTotal = (
  text: string,
  currentPage: number,
): Result<number | null> =>
  normalizeTypedText(text) === ''
    ? succeed(null)
    : parseInRange(text, 'total', currentPage, MAX_PAGE);
