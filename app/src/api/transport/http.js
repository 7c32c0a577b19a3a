import { create, isAxiosError } from 'axios';
import { API_ROOT, ON_WEB } from '../../config/environment';
import { online } from '../../device/network';
import { currentLanguage } from '../../i18n';
import { ApiError } from './ApiError';

export const http = create({ baseURL: API_ROOT, timeout: 15_000 });

/** One call, with no thought of sessions. Resolves to the reply's body and rejects with an ApiError. */
export async function callServer({ token, headers, ...request }) {
  if (!online.get()) throw new ApiError('offline');
  const ours = {
    'Accept-Language': currentLanguage(),
    ...(token && { Authorization: `Bearer ${token}` }),
    // The browser's refresh token travels as an HttpOnly cookie, out of reach of page scripts.
    ...(ON_WEB && { 'X-Session-Transport': 'cookie' }),
  };
  try {
    return (await http.request({ ...request, headers: { ...ours, ...headers } })).data;
  } catch (error) {
    throw isAxiosError(error) ? ApiError.from(error) : error;
  }
}
