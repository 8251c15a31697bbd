/** The part of the WebSocket API that phones, browsers and `ws` share. */
export type Socket = {
  onopen: (() => void) | null;
  onmessage: ((event: { data: unknown }) => void) | null;
  onclose: ((event: { code?: number }) => void) | null;
  onerror: (() => void) | null;
  send(frame: string): void;
  close(): void;
};

/** The platform's clocks, randomness and network. */
export type Runtime = {
  /** Epoch milliseconds. The user or the network can step this clock. */
  getWallTime(): number;
  /** Milliseconds from an arbitrary origin. Never steps, but stops in sleep. */
  getMonotonicTime(): number;
  /** True where sleep can begin with no move to the background. */
  canSleepInForeground?: boolean;
  /** From a cryptographically secure source. */
  getRandomBytes(byteCount: number): Uint8Array;
  openSocket(url: string): Socket;
  fetch(request: Request): Promise<Response>;
};
