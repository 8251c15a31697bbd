import fc from 'fast-check';
import { buildState, NOW } from '../../../test/support/sessionState';
import { getStageContent } from '../stage/content';
import { decodePayload, encodePayload, fitsPayloadLimit } from './payload';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

const listPaths = (value, path = []) =>
  typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap(key => [
        [...path, key],
        ...listPaths(value[key], [...path, key]),
      ])
    : [];

const replaceValue = (container, [key, ...rest], value) => ({
  ...container,
  [key]: rest.length === 0 ? value : replaceValue(container[key], rest, value),
});

/** A valid payload with one field replaced by any JSON value, or removed. */
const mutatedPayload = fc
  .tuple(
    fc.constantFrom(...listPaths(buildState())),
    fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.maxSafeInteger(),
      fc.constant(undefined),
    ),
  )
  .map(([path, value]) =>
    JSON.stringify(replaceValue(buildState(), path, value)),
  );

describe('decodePayload', () => {
  test('rejects arbitrary text and arbitrary JSON', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.json()), payload => {
      expect(decodePayload(payload, null)).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('accepts only states that every peer accepts unchanged', () => {
    const property = fc.property(mutatedPayload, payload => {
      const state = decodePayload(payload, null);
      fc.pre(state !== null);
      expect(decodePayload(encodePayload(state), state)).toBe(state);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('accepts only states that the stage can draw', () => {
    const property = fc.property(mutatedPayload, payload => {
      const state = decodePayload(payload, null);
      fc.pre(state !== null);
      const content = getStageContent({
        state,
        now: NOW,
        deviceId: 'display',
        deviceName: 'Display',
        reduceMotion: false,
        connectionTag: null,
        missingLogoId: null,
      });
      expect(JSON.stringify(content)).not.toMatch(/NaN|undefined/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('rejects a deeply nested unknown field', () => {
    const nested = '['.repeat(20_000) + ']'.repeat(20_000);
    const payload = encodePayload(buildState()).replace('{', `{"x":${nested},`);

    expect(decodePayload(payload, null)).toBeNull();
  });

  test('keeps unknown fields inside a section', () => {
    const state = replaceValue(buildState(), ['timer', 'label'], 'Talk');

    expect(decodePayload(encodePayload(state), null)).toEqual(state);
  });
});

describe('fitsPayloadLimit', () => {
  test.each([
    ['x', 90_000, true],
    ['x', 96 * 1024, false],
    ['"', 25_000, false],
    ['終', 33_000, false],
  ])('counts the encoded bytes of %s × %i', (character, count, expected) => {
    const state = { ...buildState(), padding: character.repeat(count) };

    expect(fitsPayloadLimit(state)).toBe(expected);
  });
});
