import assert from 'node:assert/strict';

import { API_PATHS, type MutationBatch } from '@setlist/protocol';

import { ResponseChecker } from '../checks/response-checker.ts';
import type { RunContext } from '../run-context.ts';
import type { AppRequest, AppResponse } from './messages.ts';
import { renameRandomMutation, upgradeResponse } from './newer-server.ts';

const REQUEST_FAULT_WEIGHTS = {
  none: 80,
  lostRequest: 2,
  lostResponse: 5,
  delayedResponse: 8,
  delayedRequest: 2,
  simultaneousDuplicate: 3,
  delayedDuplicate: 3,
  errorResponse: 2,
  unknownMutation: 3,
};

const ERROR_RESPONSES: AppResponse[] = [
  { status: 502, body: undefined },
  { status: 429, body: { code: 'rateLimited', message: 'too many requests', retryAfterSeconds: 1 } },
];

/** The refusals that a correct server gives to a correct app. Any other fails the run. */
const EXPECTED_ERROR_CODES = ['unauthorized', 'notFound', 'forbidden', 'invalidInviteCode'];

/** How a request ends for the app that sent it. */
export type RequestOutcome = AppResponse | 'offline' | 'timeout';

/** Something in transit. Calling it makes it arrive. */
export type Delivery = () => Promise<unknown>;

interface Sender {
  name: string;
  hasSlowLink: boolean;
}

/** A slow link is scaled to the short songs of a run: three or four mutations take as long as the app's timeout. */
const SLOW_LINK_MS_PER_BYTE = 50;
const SYNC_TIMEOUT_MS = 60_000;

function getBatch({ path, body }: AppRequest) {
  return path === API_PATHS.mutations ? (body as MutationBatch) : undefined;
}

/** One mutation always fits into the timeout. */
function getSlowUploadMs(request: AppRequest) {
  const mutations = getBatch(request)?.mutations ?? [];
  const durationMs = JSON.stringify(mutations).length * SLOW_LINK_MS_PER_BYTE;
  return Math.min(durationMs, mutations.length > 1 ? SYNC_TIMEOUT_MS : SYNC_TIMEOUT_MS - 1);
}

/** Holds every request of the apps until the simulation delivers it, and injects the network's faults. */
export class Network {
  hasFaults = false;
  readonly deliveries: Delivery[] = [];
  /** These are delivered many steps later. */
  readonly delayedDeliveries: Delivery[] = [];
  readonly responseChecker: ResponseChecker;

  private readonly context: RunContext;

  constructor(context: RunContext) {
    this.context = context;
    this.responseChecker = new ResponseChecker(context);
  }

  /** Returns the app's HTTP backend for a random instance. Outside an app's scope, it sends at once. */
  pickBackend() {
    return this.context.random.pickItem(this.context.cluster.getBackends())!;
  }

  /** Fails the run unless a correct server may answer with the error `code`. */
  checkRefusal(code: string) {
    assert(EXPECTED_ERROR_CODES.includes(code), `the server answered with the error code ${code}`);
    this.context.log.recordEvent('network', `refusal:${code}`);
  }

  queueRequest(sender: Sender, request: AppRequest, onOutcome: (outcome: RequestOutcome) => void) {
    const { cluster, log } = this.context;
    this.deliveries.push(async () => {
      log.recordEvent('network', request.path, sender.name);
      const uploadMs = sender.hasSlowLink ? getSlowUploadMs(request) : 0;
      cluster.time += uploadMs;
      if (uploadMs < SYNC_TIMEOUT_MS) return this.deliverRequest(request, onOutcome);
      log.recordEvent('fault', 'slowLinkTimeout', sender.name);
      onOutcome('timeout');
    });
  }

  private async sendRequest(
    request: AppRequest,
    { server } = this.context.random.pickItem(this.context.cluster.instances)!,
  ) {
    const { method, path, headers, body } = request;
    const response = await this.responseChecker.checkExchange(request, async () => {
      const reply = await server.inject({ method, path, headers, body: JSON.stringify(body) });
      return { status: reply.statusCode, body: reply.body ? reply.json() : undefined };
    });
    if (response.status >= 400) this.checkRefusal((response.body as { code: string }).code);
    return this.context.scenario.hasNewerServer ? upgradeResponse(response) : response;
  }

  private async deliverRequest(request: AppRequest, onOutcome: (outcome: RequestOutcome) => void) {
    const { cluster, log, random } = this.context;
    const fault = this.hasFaults ? random.pickKey(REQUEST_FAULT_WEIGHTS) : 'none';
    if (fault !== 'none') log.recordEvent('fault', fault);

    switch (fault) {
      case 'none':
        return onOutcome(await this.sendRequest(request));
      case 'lostRequest':
        return onOutcome('offline');
      case 'errorResponse':
        return onOutcome(random.pickItem(ERROR_RESPONSES)!);
      case 'unknownMutation': {
        const batch = getBatch(request);
        return onOutcome(
          await this.sendRequest(batch ? { ...request, body: renameRandomMutation(random, batch) } : request),
        );
      }
      case 'lostResponse':
        await this.sendRequest(request);
        return onOutcome('timeout');
      case 'delayedResponse': {
        const response = await this.sendRequest(request);
        this.delayedDeliveries.push(async () => onOutcome(response));
        return;
      }
      case 'delayedRequest':
        this.delayedDeliveries.push(() => this.sendRequest(request));
        return onOutcome('timeout');
      case 'delayedDuplicate':
        this.delayedDeliveries.push(() => this.sendRequest(request));
        return onOutcome(await this.sendRequest(request));
      case 'simultaneousDuplicate': {
        const requests = cluster.instances.map((instance) => this.sendRequest(request, instance));
        return onOutcome((await Promise.all(requests))[0]!);
      }
    }
  }
}
