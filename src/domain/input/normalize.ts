const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
/** Direction marks and zero-width spaces, which chat apps add to copied text. */
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Maps full-width characters and Arabic-Indic digits to ASCII, and trims. */
export const normalizeTypedText = (text: string) => {
  // `normalize` is slow, and the rundown parser calls this for each cell.
  if (PRINTABLE_ASCII.test(text)) return text.trim();
  return (
    text
      .normalize('NFKC')
      .replace(INVISIBLE_MARKS, '')
      // In both digit blocks, the low four bits of the code point are the value.
      .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) & 0xf))
      .trim()
  );
};
