import * as v from 'valibot';

/** Raise it when a stored shape changes: other versions read as missing. */
const FORMAT_VERSION = 1;

/**
 * A JSON value in Web Storage. Storage that is blocked, full or damaged must not
 * stop a display, so `read` then returns this page's last write, or null.
 */
export const defineDocument = <Data>(
  storageName: 'localStorage' | 'sessionStorage',
  name: string,
  schema: v.GenericSchema<unknown, Data>,
) => {
  const key = `wingcue/v${FORMAT_VERSION}/${name}`;
  let unstoredData: Data | null = null;

  return {
    read: (): Data | null => {
      try {
        const text = window[storageName].getItem(key);
        return unstoredData ?? v.parse(schema, JSON.parse(text ?? ''));
      } catch {
        return unstoredData;
      }
    },
    /** Null removes the document. */
    write: (data: Data | null) => {
      try {
        if (data === null) window[storageName].removeItem(key);
        else window[storageName].setItem(key, JSON.stringify(data));
        unstoredData = null;
      } catch {
        unstoredData = data;
      }
    },
  };
};
