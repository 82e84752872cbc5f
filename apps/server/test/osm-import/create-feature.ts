/** Returns a restaurant in Heidelberg, as Overpass Turbo exports it. */
export function createFeature(nodeId: number, tags: Record<string, unknown> = {}) {
  return {
    type: 'Feature',
    id: `node/${nodeId}`,
    geometry: { type: 'Point', coordinates: [8.6942, 49.4094] },
    properties: { amenity: 'restaurant', name: `Lokal ${nodeId}`, ...tags },
  };
}
