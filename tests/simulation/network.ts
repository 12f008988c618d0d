import { type DeviceRequest, withBody, withPageLimit } from '../support/deviceNetwork';
import type { Phone } from './phone';
import type { Random } from './random';

type Reply = { status: number; body: string };
type Serve = (phone: Phone, request: DeviceRequest) => Promise<Reply>;
type Caller = { answer(reply: Reply): void; fail(error: unknown): void };

const broken = () => new TypeError('Network request failed');
const timedOut = () => Object.assign(new Error('Timed out'), { code: 'ETIMEDOUT' });

/** Holds every request and reply until the simulation chooses what becomes of it. */
export class Network {
  isHealed = true;
  /** Each is one thing that can happen next: a request arrives, or a reply does. */
  readonly inFlight: (() => Promise<void> | void)[] = [];
  /** Requests that their phones have given up on, and which are still on their way. */
  readonly stragglers: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly random: Random,
    private readonly serve: Serve,
    private readonly count: (event: string) => void,
  ) {}

  carry(phone: Phone, request: DeviceRequest): Promise<Response> {
    if (phone.isOffline) return Promise.reject(broken());
    return new Promise((resolve, fail) => {
      const answer = ({ status, body }: Reply) => resolve(new Response(body || null, { status }));
      request.init.signal?.addEventListener('abort', () => fail(broken()));
      this.inFlight.push(() => this.decide(phone, request, { answer, fail }));
    });
  }

  async moveOne(from: (() => unknown)[] = this.inFlight): Promise<void> {
    if (from.length > 0) await from.splice(this.random.between(0, from.length - 1), 1)[0]();
  }

  private async decide(phone: Phone, request: DeviceRequest, { answer, fail }: Caller): Promise<void> {
    const serve = (sent = request) => this.serve(phone, sent);
    const pass = async (sent = request) => {
      const reply = await serve(sent);
      this.inFlight.push(() => answer(reply));
    };
    if (this.isHealed) return answer(await serve());

    const body = request.init.body as Uint8Array;
    const isPull = request.path === '/audits';
    const faults: [number, string, () => unknown][] = [
      [4, 'lost request', () => fail(broken())],
      [6, 'lost reply', () => serve().then(() => fail(timedOut()))],
      [5, 'duplicate', () => (this.stragglers.push(serve), pass())],
      [5, 'late request', () => (this.stragglers.push(serve), fail(timedOut()))],
      [2, 'server error', () => answer({ status: this.random.pick([429, 500, 500, 503]), body: '' })],
      [2, 'portal page', () => answer({ status: 200, body: '<html>Welcome to our Wi-Fi</html>' })],
      [
        request.method === 'PUT' ? 20 : 0,
        'cut upload',
        () => serve(withBody(request, body.subarray(0, body.length >> 1))).then(() => fail(broken())),
      ],
      [isPull ? 25 : 0, 'small page', () => pass(withPageLimit(request, this.random.between(1, 2)))],
      [75, 'no fault', pass],
    ];
    const [name, happen] = this.random.weighted(faults.map(([weight, ...fault]) => [weight, fault]));
    this.count(name);
    await happen();
  }
}
