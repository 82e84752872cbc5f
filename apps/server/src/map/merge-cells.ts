import {
  type MapCluster,
  type MapContent,
  type MapPin,
  type MapPixel,
  toMapPixel,
} from '@restaurant-finder/domain';

/** Closer markers would overlap. */
const MIN_MARKER_DISTANCE_PIXELS = 52;

/** The venues in one cell of the clustering grid. `pin` is set if there is only one. */
export interface GridCell extends MapCluster {
  pin: MapPin | null;
}

function isOverlapping(first: MapPixel, second: MapPixel): boolean {
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < MIN_MARKER_DISTANCE_PIXELS ** 2;
}

/** A town on a cell boundary gives two adjacent markers; the larger one absorbs the smaller. */
export function mergeCells(cells: GridCell[], zoom: number): MapContent {
  const markers: (GridCell & { pixel: MapPixel })[] = [];
  for (const cell of cells.toSorted((first, second) => second.venueCount - first.venueCount)) {
    const pixel = toMapPixel(cell, zoom);
    const neighbour = markers.find((marker) => isOverlapping(marker.pixel, pixel));
    if (neighbour) neighbour.venueCount += cell.venueCount;
    else markers.push({ ...cell, pixel });
  }

  const content: MapContent = { pins: [], clusters: [] };
  for (const { pin, pixel, ...cluster } of markers) {
    if (pin && cluster.venueCount === 1) content.pins.push(pin);
    else content.clusters.push(cluster);
  }
  return content;
}
