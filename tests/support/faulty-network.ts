import { SERVER_TIME_HEADER } from '@waypost/domain/time';
import axios from 'axios';

function buildBackendResponse(status: number, data: unknown) {
  return { status, data, headers: { [SERVER_TIME_HEADER]: new Date().toISOString() } };
}

/** A fault takes the function that really sends the request, and returns what the phone receives. */
export const FAULTS = {
  droppedRequest: () => Promise.reject(new Error('The request was dropped')),
  lostResponse: (sendRequest) => sendRequest().then(() => Promise.reject(new Error('The response was lost'))),
  truncatedResponse: async (sendRequest) => {
    const response = await sendRequest();
    return { ...response, data: response.data.slice(0, 20) };
  },
  serverError: async () =>
    buildBackendResponse(503, { error: { code: 'service_unavailable', message: 'Injected' } }),
  rateLimit: async () =>
    buildBackendResponse(429, {
      error: { code: 'rate_limited', message: 'Injected', details: { retryAfterSeconds: 60 } },
    }),
  captivePortal200: async () => ({ status: 200, headers: {}, data: '<html>Accept the terms</html>' }),
  captivePortal403: async () => ({ status: 403, headers: {}, data: '<html>Accept the terms</html>' }),
  stall: () => new Promise(() => undefined),
};

/** The phone's HTTP client. It records each request as "METHOD /path", and applies the fault that `findFault` gives. */
export class FaultyNetwork {
  readonly requests: { route: string; status?: number }[] = [];
  findFault = (_route: string) => undefined;

  readonly httpClient = axios.create({
    proxy: false,
    adapter: async (config) => {
      const request = { route: `${config.method.toUpperCase()} ${config.url}` };
      this.requests.push(request);
      const sendRequest = () => axios.getAdapter('http')(config);
      const fault = this.findFault(request.route);
      const response = await (fault ? fault(sendRequest) : sendRequest());
      request.status = response.status;
      return response;
    },
  });

  injectFault(routePattern: RegExp, fault, count = Infinity) {
    let remainingCount = count;
    this.findFault = (route) => (routePattern.test(route) && remainingCount-- > 0 ? fault : undefined);
  }

  clearFaults() {
    this.findFault = () => undefined;
  }

  listRequests(routePattern: RegExp) {
    return this.requests.filter(({ route }) => routePattern.test(route));
  }
}
