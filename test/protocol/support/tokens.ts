import { createHmac } from 'node:crypto';
import { TEST_SIGNING_KEY } from '../../support/server';

export const decodeClaims = (token: string): Record<string, unknown> =>
  JSON.parse(Buffer.from(token.split('.')[1] ?? '', 'base64url').toString());

/** Returns token with changed claims, for tokens that no request can produce. */
export const reissueToken = (
  token: string,
  changedClaims: object,
  signingKey = TEST_SIGNING_KEY,
): string => {
  const claims = JSON.stringify({ ...decodeClaims(token), ...changedClaims });
  const signingInput = `${token.split('.')[0]}.${Buffer.from(claims).toString('base64url')}`;
  const signature = createHmac('sha256', signingKey).update(signingInput);
  return `${signingInput}.${signature.digest('base64url')}`;
};
