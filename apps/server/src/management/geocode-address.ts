import { ApiError } from '../api/api-error';
import type { Dependencies } from '../dependencies';
import type { GeocodingRequest, GeocodingResult } from '../towns/geocoder';

export async function geocodeAddress(
  { geocoder }: Dependencies,
  request: GeocodingRequest,
): Promise<GeocodingResult> {
  const result = await geocoder.geocode(request);
  if (result) return result;
  throw new ApiError(
    'ADDRESS_NOT_FOUND',
    request.pin ? 'lat and lng must lie in Germany' : 'postcode and town match no town',
  );
}
