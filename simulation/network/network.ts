import assert from 'node:assert/strict';

import { BackendError, type Backend } from '../../apps/mobile/src/services/backend.ts';
import { ResponseChecker } from '../checks/response-checker.ts';
import type { RunContext } from '../run-context.ts';

const REQUEST_FAULT_WEIGHTS = {
  none: 80,
  lostRequest: 2,
  lostResponse: 5,
  delayedResponse: 8,
  delayedRequest: 2,
  simultaneousDuplicate: 3,
  delayedDuplicate: 3,
  errorResponse: 2,
};

/** The refusals that a correct server gives to a correct app. Any other fails the run. */
const EXPECTED_ERROR_CODES = ['unauthorized', 'notFound', 'forbidden', 'invalidInviteCode'];

type Request<Response> = (backend: Backend) => Promise<Response>;

/** Something in transit. Calling it makes it arrive. */
export type Delivery = () => Promise<unknown>;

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

  pickBackend() {
    return this.context.random.pickItem(this.context.cluster.getBackends())!;
  }

  /** Sends `request` at once. A refusal is returned, so that only a failed check is thrown. */
  async sendRequest<Response>(request: Request<Response>, backend = this.pickBackend()) {
    try {
      return await request(backend);
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      assert(EXPECTED_ERROR_CODES.includes(error.code), error);
      this.context.log.recordEvent('network', `refusal:${error.code}`);
      return error;
    }
  }

  /** Queues `request`, and returns the promise that the app awaits. */
  queueRequest<Response>(deviceName: string, requestName: string, request: Request<Response>) {
    return new Promise<Response>((resolve, reject) => {
      this.deliveries.push(() => {
        this.context.log.recordEvent('network', requestName, deviceName);
        return this.deliverRequest(request, (response) =>
          response instanceof BackendError ? reject(response) : resolve(response),
        );
      });
    });
  }

  private async deliverRequest<Response>(
    request: Request<Response>,
    deliverResponse: (response: Response | BackendError) => void,
  ) {
    const { cluster, log, random } = this.context;
    const fault = this.hasFaults ? random.pickKey(REQUEST_FAULT_WEIGHTS) : 'none';
    if (fault !== 'none') log.recordEvent('fault', fault);

    switch (fault) {
      case 'none':
        return deliverResponse(await this.sendRequest(request));
      case 'lostRequest':
        return deliverResponse(new BackendError('offline'));
      case 'errorResponse':
        return deliverResponse(new BackendError(random.pickItem(['serverError', 'rateLimited'])!));
      case 'lostResponse':
        await this.sendRequest(request);
        return deliverResponse(new BackendError('timeout'));
      case 'delayedResponse': {
        const response = await this.sendRequest(request);
        this.delayedDeliveries.push(async () => deliverResponse(response));
        return;
      }
      case 'delayedRequest':
        this.delayedDeliveries.push(() => this.sendRequest(request));
        return deliverResponse(new BackendError('timeout'));
      case 'delayedDuplicate':
        this.delayedDeliveries.push(() => this.sendRequest(request));
        return deliverResponse(await this.sendRequest(request));
      case 'simultaneousDuplicate': {
        const requests = cluster.getBackends().map((backend) => this.sendRequest(request, backend));
        return deliverResponse((await Promise.all(requests))[0]!);
      }
    }
  }
}
