import { limits } from './constants';
import type { ParsedFrame } from './frames';
import type { ServerMessage } from './types';

const REQUEST_TYPES = new Set(['join', 'snapshot_request', 'ping']);
const REPLY_TYPES = new Set([
  'join_accepted',
  'join_denied',
  'snapshot',
  'pong',
]);

/** One socket's token bucket. Each request that it receives exempts a reply. */
export class RateLimiter {
  private tokenCount: number = limits.frameBurst;
  private refilledAt = Date.now();
  private exemptReplyCount = 0;

  recordDelivery(type: ServerMessage['type']): void {
    if (REQUEST_TYPES.has(type)) this.exemptReplyCount += 1;
  }

  allowFrame(type: ParsedFrame['type']): boolean {
    if (REPLY_TYPES.has(type) && this.exemptReplyCount > 0) {
      this.exemptReplyCount -= 1;
      return true;
    }
    const elapsedSeconds = Math.max(0, Date.now() - this.refilledAt) / 1000;
    this.refilledAt = Date.now();
    this.tokenCount = Math.min(
      limits.frameBurst,
      this.tokenCount + elapsedSeconds * limits.framesPerSecond,
    );
    this.tokenCount -= 1;
    return this.tokenCount >= 0;
  }
}
