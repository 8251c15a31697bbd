export const CloseCode = {
  normal: 1000,
  goingAway: 1001,
  abnormal: 1006,
  frameTooLarge: 1009,
  restart: 1012,
  slowConsumer: 1013,
  invalidFrame: 4400,
  invalidToken: 4401,
  denied: 4403,
  joinTimeout: 4408,
  replaced: 4409,
  disconnected: 4410,
  limitExceeded: 4429,
} as const;

export const limits = {
  payloadBytes: 96 * 1024,
  payloadFrameBytes: 128 * 1024,
  otherFrameBytes: 2 * 1024,
  queuedBytes: 1024 * 1024,
  admittedSocketsPerSession: 32,
  pendingSocketsPerCode: 16,
  pendingSocketsPerDevice: 2,
  socketsPerAddress: 2000,
  framesPerSecond: 50,
  frameBurst: 400,
  joinTimeoutMs: 5_000,
  idleTimeoutMs: 90_000,
  deviceTokenLifetimeMs: 24 * 3_600_000,
  sessionTokenLifetimeMs: 180 * 24 * 3_600_000,
} as const;

export const SOCKET_PATH = '/v1/socket';
