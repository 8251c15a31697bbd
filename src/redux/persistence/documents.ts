import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/types';

/** Raise it with a migration in `readDocument` when a stored shape changes. */
const FORMAT_VERSION = 1;

const getKey = (name: string) => `wingcue/${name}`;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

export const writeDocument = (
  storage: KeyValueStorage,
  name: string,
  data: unknown,
) =>
  storage.setItem(
    getKey(name),
    JSON.stringify({ version: FORMAT_VERSION, data }),
  );

export const removeDocument = (storage: KeyValueStorage, name: string) =>
  storage.removeItem(getKey(name));

const countItems = (value: unknown) =>
  Array.isArray(value) ? value.length : 0;

const parseDocument = <Data>(
  text: string,
  schema: v.GenericSchema<unknown, Data>,
) => {
  const envelope = v.safeParse(envelopeSchema, text);
  const result = envelope.success && v.safeParse(schema, envelope.output.data);
  if (!result || !result.success) return { data: undefined, isDamaged: true };
  const isDamaged =
    countItems(result.output) < countItems(envelope.output.data);
  return { data: result.output, isDamaged };
};

/**
 * Resolves to undefined if the document is missing or unreadable: a storage
 * failure must not block start-up. Damaged text is copied aside, since the next
 * write replaces it.
 */
export const readDocument = async <Data>(
  storage: KeyValueStorage,
  name: string,
  schema: v.GenericSchema<unknown, Data>,
) => {
  const key = getKey(name);
  const text = await storage.getItem(key).catch(() => null);
  if (text === null) return undefined;
  const { data, isDamaged } = parseDocument(text, schema);
  if (isDamaged) await storage.setItem(`${key}.damaged`, text).catch(() => {});
  return data;
};

/** A list in which one damaged item does not discard the others. */
export const defineStoredList = <Item>(item: v.GenericSchema<unknown, Item>) =>
  v.pipe(
    v.array(v.fallback(v.nullable(item), null)),
    v.transform(items => items.filter(value => value !== null) as Item[]),
  );
