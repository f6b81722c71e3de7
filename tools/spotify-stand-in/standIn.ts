import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { Accounts } from './accounts';
import { Catalogue, cover } from './catalogue';
import { openApp, pressButton, status } from './controls';
import { Player } from './player';
import { PlayerApi } from './playerApi';
import { apiError, FAILURES, json, type FailureName, type Reply } from './replies';

export interface SeenRequest {
  /** Such as `GET /v1/search`. */
  route: string;
  query: URLSearchParams;
  body: string;
  authorization: string | undefined;
  at: number;
}

const CROSS_ORIGIN = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Allow-Methods': 'GET, PUT, POST',
  'Access-Control-Expose-Headers': 'Retry-After',
};

const isApi = (route: string) => / \/(v1|api)\//.test(route);

function scopeFor(route: string): string | null {
  if (route === 'GET /v1/me') return 'user-read-private';
  if (route.startsWith('GET /v1/me/player')) return 'user-read-playback-state';
  return route.startsWith('PUT /v1/me/player') ? 'user-modify-playback-state' : null;
}

/** A server on 127.0.0.1 that is as strict and as awkward as Spotify, and can be told to fail. */
export class SpotifyStandIn {
  readonly accounts = new Accounts(() => this.now());
  readonly catalogue = new Catalogue(() => this.origin);
  readonly player = new Player(() => this.now());
  readonly playerApi = new PlayerApi(this.player, this.catalogue);
  /** Every call to the API and the token endpoint. */
  requests: SeenRequest[] = [];
  /** While true, those calls have their connection cut. */
  offline = false;
  /** How many replies `hold` is keeping back. */
  held = 0;
  origin = '';

  private skippedMs = 0;
  private readonly scripts: { route: string; reply: Reply; times: number }[] = [];
  private readonly holds = new Map<string, Promise<void>>();
  private readonly server = createServer((request, response) => void this.serve(request, response));

  constructor(private readonly time: () => number = () => Date.now()) {}

  /** Port 0 takes any free one. */
  async listen(port = 0): Promise<this> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  async close(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  now(): number {
    return this.time() + this.skippedMs;
  }

  /** Moves the server's clock, for tokens and the player alike. */
  skip(ms: number): void {
    this.skippedMs += ms;
  }

  /** Answers the next `times` calls of the route with this, and does nothing else for them. */
  script(route: string, reply: FailureName | Reply, times = 1): void {
    this.scripts.push({ route, reply: typeof reply === 'string' ? FAILURES[reply] : reply, times });
  }

  /** Back online, with no scripted reply left. */
  recover(): void {
    this.offline = false;
    this.scripts.length = 0;
  }

  /** Obeys the next call of the route, but keeps its reply back until the result is called. */
  hold(route: string): () => void {
    let release: () => void;
    this.holds.set(route, new Promise((resolve) => (release = resolve)));
    return () => release();
  }

  seen(route: string): SeenRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  private async serve(incoming: IncomingMessage, response: ServerResponse) {
    if (incoming.method === 'OPTIONS') return response.writeHead(204, CROSS_ORIGIN).end();
    const url = new URL(incoming.url ?? '/', this.origin);
    const route = `${incoming.method} ${url.pathname}`;
    if (this.offline && isApi(route)) return response.destroy();

    const request = {
      route,
      query: url.searchParams,
      body: await readText(incoming).catch(() => ''),
      authorization: incoming.headers.authorization,
      at: this.now(),
    };
    if (isApi(route)) this.requests.push(request);
    const reply = this.scripted(route) ?? this.answer(request);
    await this.waitForRelease(route, response);
    response.writeHead(reply.status, { ...CROSS_ORIGIN, ...reply.headers }).end(reply.body);
  }

  private async waitForRelease(route: string, response: ServerResponse) {
    const released = this.holds.get(route);
    if (!released || response.destroyed) return;
    this.holds.delete(route);
    this.held++;
    await Promise.race([released, once(response, 'close')]);
    this.held--;
  }

  private scripted(route: string): Reply | null {
    const script = this.scripts.find((entry) => entry.route === route && entry.times > 0);
    if (script) script.times--;
    return script?.reply ?? null;
  }

  private answer(request: SeenRequest): Reply {
    const { route, authorization } = request;
    const refusal =
      route.includes(' /v1/') && this.accounts.refusalOf(authorization, scopeFor(route));
    try {
      return refusal || this.dispatch(request);
    } catch {
      return apiError(400, 'Malformed request');
    }
  }

  private dispatch({ route, query, body }: SeenRequest): Reply {
    const { accounts, playerApi } = this;
    const form = new URLSearchParams(body);
    const routes: Record<string, () => Reply> = {
      'GET /authorize': () => accounts.showConsent(query),
      'POST /authorize': () => accounts.decide(query, form.get('decision') === 'agree'),
      'POST /api/token': () => accounts.token(form),
      'GET /v1/me': () => json({ account_id: 'demo', display_name: accounts.displayName }),
      'GET /v1/search': () => this.catalogue.search(query),
      'GET /v1/me/player': () => playerApi.state(),
      'PUT /v1/me/player': () => playerApi.transfer(body),
      'GET /v1/me/player/devices': () => playerApi.devices(),
      'PUT /v1/me/player/play': () => playerApi.command('play', query, body),
      'PUT /v1/me/player/pause': () => playerApi.command('pause', query, body),
      'PUT /v1/me/player/seek': () => playerApi.command('seek', query, body),
      'PUT /v1/me/player/volume': () => playerApi.command('volume', query, body),
      'PUT /v1/me/player/repeat': () => playerApi.command('repeat', query, body),
      'GET /cover': () => cover(query.get('album') ?? ''),
      'GET /app': () => openApp(this),
      'POST /app': () => pressButton(this, form),
      'GET /app/status': () => status(this),
    };
    return routes[route]?.() ?? apiError(404, 'Service not found');
  }
}
