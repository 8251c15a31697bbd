import { generateDisplayKey, generatePin, generateUuid } from './identity';

const createByteSource = bytes => byteCount =>
  Uint8Array.from(bytes.splice(0, byteCount));

test('a UUID is made of the given bytes', () => {
  expect(generateUuid(createByteSource(Array(16).fill(0x11)))).toBe(
    '11111111-1111-4111-9111-111111111111',
  );
});

test('a PIN keeps its leading zeros', () => {
  expect(generatePin(createByteSource([0, 10, 4, 242]))).toBe('0042');
});

test('a PIN skips the bytes that would favour the digits 0 to 5', () => {
  expect(generatePin(createByteSource([250, 1, 255, 2, 249, 3]))).toBe('1293');
});

test('a display key is 128 bits in hex', () => {
  expect(generateDisplayKey(createByteSource(Array(16).fill(0x0a)))).toBe(
    '0a'.repeat(16),
  );
});
