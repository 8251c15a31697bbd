import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { deriveDeviceId, generateSessionCode } from './identity';
import type { Rooms } from './rooms';
import type { Signer } from './signer';
import type { Schemas } from './types';

export type HttpHandler = (request: Request) => Response | Promise<Response>;

type Route = { method: string; path: string | RegExp; handler: HttpHandler };

const tokenRequestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ deviceId: v.string(), deviceSecret: v.string() }),
);

const UUID_V4_PATTERN =
  /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/i;

export const createProblemResponse = (
  status: number,
  code: Schemas['ProblemCode'],
): Response =>
  Response.json({ status, code, title: code } satisfies Schemas['Problem'], {
    status,
    headers: { 'Content-Type': 'application/problem+json' },
  });

export class HttpApi {
  private readonly routes: Route[] = [];

  constructor(
    private readonly rooms: Rooms,
    private readonly signer: Signer,
  ) {
    this.addRoute('POST', '/v1/tokens', request => this.createToken(request));
    this.addRoute('POST', '/v1/sessions', request =>
      this.createSession(request),
    );
    this.addRoute('GET', /^\/(healthz|readyz)$/, () => new Response());
  }

  /** The route that was added last takes precedence. */
  addRoute(method: string, path: Route['path'], handler: HttpHandler): void {
    this.routes.unshift({ method, path, handler });
  }

  async handleRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    const routes = this.routes.filter(({ path }) =>
      typeof path === 'string' ? path === pathname : path.test(pathname),
    );
    if (routes.length === 0) return createProblemResponse(404, 'not_found');
    const route = routes.find(({ method }) => method === request.method);
    return route
      ? route.handler(request)
      : createProblemResponse(405, 'method_not_allowed');
  }

  private async createToken(request: Request): Promise<Response> {
    const body = v.safeParse(tokenRequestSchema, await request.text());
    if (!body.success) return createProblemResponse(400, 'invalid_request');
    const { deviceId, deviceSecret } = body.output;
    if (
      !UUID_V4_PATTERN.test(deviceSecret) ||
      deriveDeviceId(deviceSecret) !== deviceId
    ) {
      return createProblemResponse(401, 'unauthorized');
    }
    return Response.json({
      deviceToken: this.signer.issueDeviceToken({ deviceId }),
    } satisfies Schemas['DeviceTokenResponse']);
  }

  private createSession(request: Request): Response {
    const authorization = request.headers.get('Authorization') ?? '';
    const token = /^Bearer (.+)$/.exec(authorization)?.[1] ?? '';
    const claims = this.signer.verifyDeviceToken(token);
    if (!claims) return createProblemResponse(401, 'unauthorized');

    let code = generateSessionCode();
    while (this.rooms.getMembers(code).length > 0) code = generateSessionCode();
    const sessionToken = this.signer.issueSessionToken({
      code,
      sessionId: randomUUID(),
      deviceId: claims.deviceId,
      role: 'controller',
    });
    return Response.json(
      { code, sessionToken } satisfies Schemas['SessionResponse'],
      { status: 201 },
    );
  }
}
