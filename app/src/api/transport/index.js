import { v4 as uuid } from 'uuid';
import { ApiError } from './ApiError';
import { callServer } from './http';
import { currentSignIn, endSession, usableToken } from './session';

async function callSignedIn(request) {
  const started = currentSignIn();
  const token = await usableToken();
  try {
    return await callServer({ ...request, token });
  } catch (error) {
    if (error.status !== 401) throw error;
  }
  // One person's call is never repeated under the next person's token.
  if (currentSignIn() !== started) throw new ApiError('signed_out', { status: 401 });
  const fresh = await usableToken(token);
  try {
    return await callServer({ ...request, token: fresh });
  } catch (error) {
    if (error.status === 401 && currentSignIn() === started) endSession('server');
    throw error;
  }
}

/** The key is kept until the server gives a definite answer, so that trying again cannot create a second record. */
async function create(url, data = {}, options) {
  const keys = (currentSignIn().unansweredKeys ??= new Map());
  const input = JSON.stringify([url, data]);
  if (!keys.has(input)) keys.set(input, uuid());
  const headers = { 'Idempotency-Key': keys.get(input), ...options?.headers };
  try {
    const reply = await callSignedIn({ ...options, method: 'post', url, data, headers });
    keys.delete(input);
    return reply;
  } catch (error) {
    if (error.status >= 400 && error.status < 500) keys.delete(input);
    throw error;
  }
}

const verbs = (call) => ({
  get: (url, params, options) => call({ ...options, url, params }),
  post: (url, data = {}, options) => call({ ...options, method: 'post', url, data }),
  put: (url, data, options) => call({ ...options, method: 'put', url, data }),
  patch: (url, data, options) => call({ ...options, method: 'patch', url, data }),
  delete: (url, options) => call({ ...options, method: 'delete', url }),
});

/** Calls as the signed-in user. `options` are axios's, such as `onUploadProgress` or `timeout`. */
export const api = { ...verbs(callSignedIn), create };

/** Calls that need no sign-in. A 401 from one of these is an answer, not an expired session. */
export const openApi = verbs(callServer);
