import { AxiosError } from 'axios';
import { http } from '../src/api/transport/http';

/**
 * Answers the app's calls from `routes`, such as `{ 'GET /me': (call) => [200, user] }`, below the real transport.
 * A route that returns nothing is a dead network. Returns the list of calls, as `{ route, body, headers }`.
 */
export function scriptServer(routes) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const call = {
      route,
      params: config.params,
      headers: config.headers,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    calls.push(call);
    const [status, data] = (await routes[route]?.(call)) ?? [];
    if (status < 400) return { status, data, config, headers: {} };
    throw new AxiosError(
      'Refused',
      status ? 'ERR_BAD_RESPONSE' : 'ERR_NETWORK',
      config,
      null,
      status && { status, data },
    );
  };
  return calls;
}
