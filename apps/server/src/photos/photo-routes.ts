import multipart from '@fastify/multipart';
import { API_PREFIX, Id, PhotoUsage, Retryable } from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '../api/api-error';
import { enforceRateLimit } from '../api/rate-limit';
import { requireOwnedVenue } from '../auth/authorization';
import { getBearerToken, requireSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { addPhoto } from './add-photo';
import { readPhoto } from './read-photo';
import { readUploadedFile } from './read-uploaded-file';

const UPLOADS_PER_USER = { name: 'photos.upload', maxRequestsPerHour: 300 };
const CACHE_SECONDS = 365 * 24 * 60 * 60;

const DownloadParameters = type({ id: Id, size: "'full' | 'thumbnail'" });
const UploadParameters = type({ venueId: Id, usage: PhotoUsage });

/** Photos are binary, so these two routes are not part of the JSON contract. */
export async function registerPhotoRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(multipart);

    scope.post(`${API_PREFIX}/venues/:venueId/photos/:usage`, async (request) => {
      const { user } = await requireSession(dependencies, getBearerToken(request));
      const { params, query } = request;
      if (!UploadParameters.allows(params)) {
        throw new ApiError('BAD_REQUEST', 'venueId must be a UUID, and usage "gallery" or "event"');
      }
      if (!Retryable.allows(query))
        throw new ApiError('BAD_REQUEST', 'idempotencyKey must be a UUID');
      await requireOwnedVenue(dependencies.database, user, params.venueId);
      await enforceRateLimit(dependencies, UPLOADS_PER_USER, user.id);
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
