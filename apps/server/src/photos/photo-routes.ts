import multipart from '@fastify/multipart';
import { API_PREFIX, Id, MAX_PHOTO_BYTES, PhotoUsage, Retryable } from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../api/api-error';
import { enforceRateLimit } from '../api/rate-limit';
import { requireOwnedVenue } from '../auth/authorization';
import { getBearerToken, requireSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { addPhoto } from './add-photo';
import { readPhoto } from './read-photo';

const UPLOAD_RATE_LIMIT = { name: 'photo upload', maxRequestsPerHour: 300 };
const CACHE_SECONDS = 365 * 24 * 60 * 60;

const DownloadParameters = type({ id: Id, size: "'full' | 'thumbnail'" });
const UploadParameters = type({ venueId: Id, usage: PhotoUsage });

function rejectBody(): never {
  throw new ApiError('BAD_REQUEST', 'The body must be multipart/form-data with one file');
}

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  // The plugin's own size error is missed when the limit falls on the end of a chunk.
  const part =
    (await request.file({ throwFileSizeLimit: false }).catch(rejectBody)) ?? rejectBody();
  const bytes = await part.toBuffer().catch(rejectBody);
  if (part.file.truncated) {
    throw new ApiError('PHOTO_TOO_LARGE', `file is larger than ${MAX_PHOTO_BYTES} bytes`);
  }
  return bytes;
}

/** Photos are binary, so these two routes are not part of the JSON contract. */
export async function registerPhotoRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } });

    scope.post(`${API_PREFIX}/venues/:venueId/photos/:usage`, async (request) => {
      const { user } = await requireSession(dependencies, getBearerToken(request));
      const { params, query } = request;
      if (!UploadParameters.allows(params)) {
        throw new ApiError('BAD_REQUEST', 'venueId must be a UUID, and usage "gallery" or "event"');
      }
      if (!Retryable.allows(query))
        throw new ApiError('BAD_REQUEST', 'idempotencyKey must be a UUID');
      await requireOwnedVenue(dependencies.database, user, params.venueId);
      await enforceRateLimit(dependencies, UPLOAD_RATE_LIMIT, user.id);
      const bytes = await readUploadedFile(request);
      return addPhoto(dependencies, user, {
        ...params,
        idempotencyKey: query.idempotencyKey,
        bytes,
      });
    });
  });

  app.get(`${API_PREFIX}/photos/:id/:size`, async (request, reply) => {
    const { params } = request;
    if (!DownloadParameters.allows(params)) {
      throw new ApiError('NOT_FOUND', 'id must be a UUID, and size "full" or "thumbnail"');
    }
    const { bytes, isPublic } = await readPhoto(dependencies, getBearerToken(request), params);
    const scope = isPublic ? 'public' : 'private';
    return reply
      .type('image/jpeg')
      .header('cache-control', `${scope}, max-age=${CACHE_SECONDS}, immutable`)
      .send(bytes);
  });
}
