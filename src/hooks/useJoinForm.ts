import { useState } from 'react';
import {
  normalizeCredential,
  parseCode,
  parsePin,
} from '../domain/input/credentials';
import { parseJoinLink, type JoinLink } from '../domain/input/joinLink';
import { parseDeviceName } from '../domain/input/text';
import { CODE_LENGTH, PIN_LENGTH } from '../domain/limits';
import { getErrorMessage, succeed } from '../domain/result';
import { ROLE_LABELS } from '../domain/session/labels';
import type { Role } from '../domain/session/types';
import type { Membership } from '../redux/slices/sessionSlice';
import { useAppSelector } from './useRedux';

const EMPTY_LINK: JoinLink = { code: '', pin: null, displayKey: null };

export type JoinForm = ReturnType<typeof useJoinForm>;

export const useJoinForm = (initialLink = EMPTY_LINK) => {
  const defaultName = useAppSelector(root => root.settings.defaultName);
  const [link, setLink] = useState(initialLink);
  const [chosenRole, setRole] = useState<Role | null>(null);
  const [typedName, setDeviceName] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const lastRole = useAppSelector(
    root => root.recentSessions.find(({ code }) => code === link.code)?.role,
  );

  const isDisplayOnly = link.pin === null && link.displayKey !== null;
  const role = isDisplayOnly
    ? 'display'
    : (chosenRole ?? lastRole ?? 'display');
  const values = {
    code: link.code,
    pin: link.pin ?? '',
    role,
    deviceName: typedName ?? (defaultName || ROLE_LABELS[role]),
  };
  const code = parseCode(values.code);
  const pin = isDisplayOnly ? succeed(null) : parsePin(values.pin);
  const deviceName = parseDeviceName(values.deviceName);

  const setCode = (text: string) =>
    setLink(
      parseJoinLink(text) ?? {
        code: normalizeCredential(text).slice(0, CODE_LENGTH),
        pin: link.pin,
        displayKey: null,
      },
    );

  const setPin = (text: string) =>
    setLink(
      parseJoinLink(text) ?? {
        ...link,
        pin: normalizeCredential(text).slice(0, PIN_LENGTH),
      },
    );

  /** Returns null, and reveals the errors, if a field is invalid. */
  const validateForm = (): Membership | null => {
    setWasSubmitted(true);
    if (!code.ok || !pin.ok || !deviceName.ok) return null;
    return {
      code: code.value,
      pin: pin.value,
      displayKey: isDisplayOnly ? link.displayKey : null,
      role,
      deviceName: deviceName.value,
    };
  };

  const isCodeComplete = values.code.length === CODE_LENGTH;
  const errors = {
    code: wasSubmitted || isCodeComplete ? getErrorMessage(code) : undefined,
    pin: wasSubmitted ? getErrorMessage(pin) : undefined,
    deviceName: getErrorMessage(deviceName),
  };

  return {
    values,
    errors,
    isDisplayOnly,
    setLink,
    setCode,
    setPin,
    setRole,
    setDeviceName,
    validateForm,
  };
};
