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

/**
 * Resolves to undefined if the document is missing or unreadable, and never
 * rejects. Unreadable text is copied aside, since the next write replaces it.
 */
export const readDocument = async <Data>(
  storage: KeyValueStorage,
  name: string,
  schema: v.GenericSchema<unknown, Data>,
): Promise<Data | undefined> => {
  try {
    const text = await storage.getItem(getKey(name));
    if (text === null) return undefined;
    const envelope = v.safeParse(envelopeSchema, text);
    const data = envelope.success && v.safeParse(schema, envelope.output.data);
    if (data && data.success) return data.output;
    await storage.setItem(`${getKey(name)}.damaged`, text);
  } catch {
    // A storage failure must not block start-up.
  }
  return undefined;
};

/** A list in which one damaged item does not discard the others. */
export const defineStoredList = <Item>(item: v.GenericSchema<unknown, Item>) =>
  v.pipe(
    v.array(v.fallback(v.nullable(item), null)),
    v.transform(items => items.filter(value => value !== null) as Item[]),
  );
