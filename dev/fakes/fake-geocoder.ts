import type { Geocoder } from '../../apps/server/src/towns/geocoder';

const HEIDELBERG_CENTRE = { lat: 49.4077, lng: 8.6908 };

/** Accepts every address, and locates it in Baden-Württemberg: at the pin, or in Heidelberg. */
export const fakeGeocoder: Geocoder = {
  geocode: ({ town, pin }) => Promise.resolve({ ...(pin ?? HEIDELBERG_CENTRE), town, state: 'BW' }),
};
