import {
  normalizeCredential,
  parseCode,
  parsePin,
} from '../../src/domain/input/credentials';
import { parseJoinLink, type JoinLink } from '../../src/domain/input/joinLink';
import { CODE_LENGTH } from '../../src/domain/limits';
import { getErrorMessage } from '../../src/domain/result';
import { SECOND_MS } from '../../src/domain/time';
import { cloneTemplate, getPart } from '../browser/dom';
import { readPinWaitSeconds } from '../storage/pinAttempts';
import { mountPage } from './mountScreen';
import { PIN_WAIT_NOTICE, renderNotice, type Notice } from './notices';

export type JoinFormValues = { code?: string; pin?: string; notice?: Notice };

const getField = (form: HTMLElement, name: string) => {
  const input = getPart<HTMLInputElement>(form, name);
  const setError = (message = '') => {
    getPart(form, `${name}-error`).textContent = message;
    input.setAttribute('aria-invalid', String(message !== ''));
  };
  return { input, setError };
};

export const showJoinFormScreen = (
  initialValues: JoinFormValues,
  onJoin: (link: JoinLink) => void,
) => {
  const form = cloneTemplate('join-form');
  const codeField = getField(form, 'code');
  const pinField = getField(form, 'pin');
  const submitButton = getPart<HTMLButtonElement>(form, 'submit');
  const scope = mountPage(form);

  const setNotice = (notice?: Notice) => {
    getPart(form, 'notice').hidden = !notice;
    if (notice) renderNotice(form, notice);
  };

  const updatePinWait = () => {
    const waitSeconds = readPinWaitSeconds();
    const isWaiting = waitSeconds > 0;
    if (isWaiting !== submitButton.disabled) {
      setNotice(isWaiting ? PIN_WAIT_NOTICE : undefined);
    }
    submitButton.disabled = isWaiting;
    submitButton.textContent = isWaiting
      ? `Try again in ${waitSeconds} s`
      : 'Join';
    if (isWaiting) schedulePinWaitUpdate(SECOND_MS);
  };
  const schedulePinWaitUpdate = scope.createTimeout(updatePinWait);

  const fillFields = (code: string, pin: string) => {
    codeField.input.value = code;
    pinField.input.value = pin;
    (code === '' ? codeField : pinField).input.focus();
  };

  // Typed text is left as it is: rewriting it would disturb the caret and an
  // on-screen keyboard's composition.
  form.oninput = ({ target }) => {
    const link = parseJoinLink((target as HTMLInputElement).value);
    if (link?.displayKey) return onJoin(link);
    if (link) fillFields(link.code, link.pin ?? '');
    const { value } = codeField.input;
    const isComplete = normalizeCredential(value).length >= CODE_LENGTH;
    codeField.setError(isComplete ? getErrorMessage(parseCode(value)) : '');
    pinField.setError();
  };

  form.onsubmit = event => {
    event.preventDefault();
    const code = parseCode(codeField.input.value);
    const pin = parsePin(pinField.input.value);
    if (code.ok && pin.ok) {
      return onJoin({ code: code.value, pin: pin.value, displayKey: null });
    }
    // Enter in the code field means "next field".
    const isAdvancing =
      document.activeElement === codeField.input && !pinField.input.value;
    codeField.setError(getErrorMessage(code));
    pinField.setError(isAdvancing ? '' : getErrorMessage(pin));
    (code.ok ? pinField : codeField).input.focus();
  };

  setNotice(initialValues.notice);
  fillFields(initialValues.code ?? '', initialValues.pin ?? '');
  updatePinWait();
};
