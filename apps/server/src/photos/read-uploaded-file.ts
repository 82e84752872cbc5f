import { MAX_PHOTO_BYTES } from '@restaurant-finder/domain';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../api/api-error';

const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 };
/** Leaves room for the boundaries and the part's headers. */
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024;

function rejectBody(): never {
  throw new ApiError('BAD_REQUEST', 'The body must be multipart/form-data with one file');
}

function rejectSize(): never {
  throw new ApiError('PHOTO_TOO_LARGE', `file is larger than ${MAX_PHOTO_BYTES} bytes`);
}

export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) rejectSize();
  try {
    // The plugin's own size error is missed when the limit falls on the end of a chunk.
    const part =
      (await request.file({ limits: LIMITS, throwFileSizeLimit: false }).catch(rejectBody)) ??
      rejectBody();
    const bytes = await part.toBuffer().catch(rejectBody);
    return part.file.truncated ? rejectSize() : bytes;
  } finally {
    // An unread rest of the body would block the next request on the connection.
    request.raw.unpipe().resume();
  }
}
