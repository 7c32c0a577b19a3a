import { api } from './transport';

// Ten megabytes over a weak mobile signal take far longer than the usual 15 seconds.
const UPLOAD_WAIT_MS = 5 * 60_000;

export const fetchOwnProfile = () => api.get('/me/expert-profile');

export const saveOwnProfile = (body) => api.put('/me/expert-profile', body);

export const saveAvailability = (body) => api.put('/me/availability', body);

/** The server reads the fields before the file, so the file goes last. `onProgress` gets a share from 0 to 1. */
function upload(url, { file, onProgress, ...fields }) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
  body.append('file', file);
  return api.post(url, body, {
    timeout: UPLOAD_WAIT_MS,
    // On a phone axios would otherwise label the body as a URL-encoded form.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}

export const uploadPortrait = (input) => upload('/me/photo', input);

export const uploadCredential = (input) => upload('/me/documents', input);

export const removeCredential = (id) => api.delete(`/me/documents/${id}`);
