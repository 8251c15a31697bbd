const MAX_EXCERPT_LENGTH = 24;

/** The start of a user's value, in quotation marks, for an error message. */
export const quoteValue = (text: string) => {
  const codePoints = Array.from(text.trim());
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return `“${excerpt}${codePoints.length > MAX_EXCERPT_LENGTH ? '…' : ''}”`;
};
