import { UPLOAD_BYTES } from '#rules/limits.js';
import { badInput, Problem } from '../core/problem.js';

export const MULTIPART_LIMITS = { fileSize: UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1000, parts: 12 };

/** The text fields and the one file of a multipart request. */
export async function readUpload(request) {
  if (!request.isMultipart()) throw badInput({ file: 'required' });
  const upload = { fields: {} };
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') upload.file = await part.toBuffer();
      else upload.fields[part.fieldname] = part.value;
      if (part.file?.truncated) throw Object.assign(new Error('cut short'), { statusCode: 413 });
    }
  } catch (error) {
    throw error.statusCode === 413
      ? new Problem(413, 'too_large', { fields: { file: 'too_large' } })
      : badInput({ file: 'invalid' });
  }
  if (!upload.file?.length) throw badInput({ file: 'required' });
  return upload;
}
