import { createHmac } from 'node:crypto';
import { limits } from './constants';
import type { DeviceClaims, SessionClaims } from './types';

const encodeSegment = (value: object): string =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

const JWT_HEADER = encodeSegment({ alg: 'HS256', typ: 'JWT' });

/** Issues and verifies tokens, and signs payloads, with one key. */
export class Signer {
  constructor(private readonly signingKey: string) {}

  issueDeviceToken(claims: DeviceClaims): string {
    return this.issueToken('device', claims, limits.deviceTokenLifetimeMs);
  }

  issueSessionToken(claims: SessionClaims): string {
    return this.issueToken('session', claims, limits.sessionTokenLifetimeMs);
  }

  verifyDeviceToken(token: string): DeviceClaims | undefined {
    return this.verifyToken('device', token);
  }

  verifySessionToken(token: string): SessionClaims | undefined {
    return this.verifyToken('session', token);
  }

  signPayload(sessionId: string, payload: string): string {
    return this.computeHmac(`payload:${sessionId}:${payload}`);
  }

  private issueToken(aud: string, claims: object, lifetimeMs: number): string {
    const exp = Math.floor((Date.now() + lifetimeMs) / 1000);
    return this.signSegment(encodeSegment({ ...claims, aud, exp }));
  }

  private verifyToken<Claims>(aud: string, token: string): Claims | undefined {
    const segment = token.split('.')[1] ?? '';
    if (token !== this.signSegment(segment)) return undefined;
    const claims = JSON.parse(Buffer.from(segment, 'base64url').toString());
    return claims.aud === aud && claims.exp * 1000 > Date.now()
      ? claims
      : undefined;
  }

  private signSegment(claimsSegment: string): string {
    const signingInput = `${JWT_HEADER}.${claimsSegment}`;
    return `${signingInput}.${this.computeHmac(signingInput)}`;
  }

  private computeHmac(text: string): string {
    return createHmac('sha256', this.signingKey)
      .update(text)
      .digest('base64url');
  }
}
