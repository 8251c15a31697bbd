import { RANDOM_KEY_PATTERN } from '../limits';
import { parseCode, parsePin } from './credentials';

/** What a link grants. With neither secret, the user must type the PIN. */
export type JoinLink = {
  code: string;
  pin: string | null;
  displayKey: string | null;
};

// Matches inside a pasted message too. The host is ignored: the app only ever
// contacts its own server.
const JOIN_QUERY = /\/(?:join|display)\/?\?([^\s#<>"]*)/i;

const readParameter = (parameters: URLSearchParams, name: string) =>
  (parameters.get(name) ?? '').replace(/[.,;:!?)\]]{1,3}$/, '');

/** Returns null if `text` holds no link with a valid code. */
export const parseJoinLink = (text: string): JoinLink | null => {
  const parameters = new URLSearchParams(JOIN_QUERY.exec(text)?.[1] ?? '');
  const code = parseCode(readParameter(parameters, 'c'));
  if (!code.ok) return null;
  const pin = parsePin(readParameter(parameters, 'p'));
  const displayKey = readParameter(parameters, 'k').toLowerCase();
  return {
    code: code.value,
    pin: pin.ok ? pin.value : null,
    displayKey: RANDOM_KEY_PATTERN.test(displayKey) ? displayKey : null,
  };
};

export const formatJoinQuery = ({ code, pin, displayKey }: JoinLink) => {
  if (pin !== null) return `c=${code}&p=${pin}`;
  return displayKey === null ? `c=${code}` : `c=${code}&k=${displayKey}`;
};

export const formatJoinLink = (origin: string, link: JoinLink) =>
  `${origin}/join?${formatJoinQuery(link)}`;
