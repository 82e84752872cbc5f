import {
  type MapCluster,
  type MapContent,
  type MapPin,
  toMapPixel,
} from '@restaurant-finder/domain';

/** Closer markers would overlap. */
const MIN_MARKER_DISTANCE_PIXELS = 52;

/** The venues in one cell of the clustering grid. `pin` is set if there is only one. */
export interface GridCell extends MapCluster {
  pin: MapPin | null;
}

function getPixelDistance(first: GridCell, second: GridCell, zoom: number): number {
  const [firstPixel, secondPixel] = [toMapPixel(first, zoom), toMapPixel(second, zoom)];
  return Math.hypot(firstPixel.x - secondPixel.x, firstPixel.y - secondPixel.y);
}

/** A town on a cell boundary gives two adjacent markers; the larger one absorbs the smaller. */
export function mergeCells(cells: GridCell[], zoom: number): MapContent {
  const markers: GridCell[] = [];
  for (const cell of cells.toSorted((first, second) => second.venueCount - first.venueCount)) {
    const neighbour = markers.find(
      (marker) => getPixelDistance(marker, cell, zoom) < MIN_MARKER_DISTANCE_PIXELS,
    );
    if (neighbour) neighbour.venueCount += cell.venueCount;
    else markers.push({ ...cell });
  }

  const content: MapContent = { pins: [], clusters: [] };
  for (const { pin, ...cluster } of markers) {
    if (pin && cluster.venueCount === 1) content.pins.push(pin);
    else content.clusters.push(cluster);
  }
  return content;
}
