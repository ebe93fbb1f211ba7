import { AppError } from '../../src/domain/errors';
import type { Connectivity } from '../../src/platform/types';

type NetworkFault = 'drop_request' | 'lose_reply' | 'duplicate_request';

interface RecordedRequest {
  name: string;
  input: unknown;
}

/** Runs instead of a request. `sendRequest` delivers it and resolves to the reply. */
export type Interceptor = (
  sendRequest: () => Promise<unknown>,
  request: RecordedRequest,
) => Promise<unknown>;

const INTERCEPTOR_BY_FAULT: Record<NetworkFault, Interceptor> = {
  drop_request: () => Promise.reject(new AppError('network_unavailable', 'Request dropped')),
  async lose_reply(sendRequest) {
    await sendRequest();
    throw new AppError('timeout', 'Reply lost');
  },
  async duplicate_request(sendRequest) {
    await sendRequest();
    return sendRequest();
  },
};

/** The connection between one device and the test server. */
export interface TestNetwork {
  /** Every request that the device made while online, oldest first. */
  requests: RecordedRequest[];
  /** Applies to the next request for `operationName`. */
  injectFault(operationName: string, fault: NetworkFault): void;
  /** Applies to every request, after any injected fault, until it is set to null. */
  setInterceptor(interceptor: Interceptor | null): void;
  waitUntilIdle(): Promise<void>;
  deliverRequest<Reply>(request: RecordedRequest, send: () => Promise<Reply>): Promise<Reply>;
}

export function createTestNetwork(connectivity?: Connectivity): TestNetwork {
  const requests: RecordedRequest[] = [];
  const faults: { operationName: string; fault: NetworkFault }[] = [];
  const replies: Promise<unknown>[] = [];
  let defaultInterceptor: Interceptor | null = null;

  function takeInterceptor(name: string): Interceptor | null {
    const index = faults.findIndex(({ operationName }) => operationName === name);
    const [injected] = index === -1 ? [] : faults.splice(index, 1);
    return injected === undefined ? defaultInterceptor : INTERCEPTOR_BY_FAULT[injected.fault];
  }

  return {
    requests,
    injectFault: (operationName, fault) => faults.push({ operationName, fault }),
    setInterceptor(interceptor) {
      defaultInterceptor = interceptor;
    },
    async waitUntilIdle() {
      while (replies.length > 0) {
        await Promise.allSettled(replies.splice(0));
      }
    },
    async deliverRequest<Reply>(request: RecordedRequest, send: () => Promise<Reply>) {
      if (connectivity?.isOnline() === false) {
        throw new AppError('network_unavailable', 'The device is offline');
      }
      requests.push(request);
      function sendRequest(): Promise<Reply> {
        const reply = send();
        replies.push(reply);
        return reply;
      }
      const interceptor = takeInterceptor(request.name);
      return interceptor === null ? sendRequest() : (interceptor(sendRequest, request) as Reply);
    },
  };
}
