import { AxiosError } from 'axios';
import { client } from '../../src/api/client';

class FailedResponse {
  constructor(response) {
    this.response = response;
  }
}

export const NETWORK_FAILURE = new FailedResponse();

export function buildRefusal(status, message, fields) {
  return new FailedResponse({ status, data: { error: { code: 'refused', message, fields } } });
}

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

/**
 * Answers the app's requests from `responses`, keyed like 'GET /listings'. A value is a body, a
 * failure, or a function of `{ params, body }` that returns one. Other requests fail.
 * @returns {(route: string) => { params: object, body: object }[]} Lists the requests to a route.
 */
export function mockApi(responses) {
  const requests = [];

  client.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params, body };
    requests.push(request);

    const response = route in responses ? responses[route] : NETWORK_FAILURE;
    const data = typeof response === 'function' ? await response(request) : response;
    if (data instanceof FailedResponse) {
      throw new AxiosError(
        `Mock request failed: route=${route}`,
        undefined,
        config,
        null,
        data.response,
      );
    }
    return { status: 200, data, headers: {}, config };
  };

  return (route) => requests.filter((request) => request.route === route);
}
