import { MAX_CORRIDOR_VENUES } from '@restaurant-finder/domain';

const SECTION_COUNT = 50;

interface RouteOffset {
  id: string;
  alongMeters: number;
  offMeters: number;
}

function compareByOffMeters(first: RouteOffset, second: RouteOffset): number {
  return first.offMeters - second.offMeters || (first.id < second.id ? -1 : 1);
}

/**
 * Returns at most `MAX_CORRIDOR_VENUES` of `matches`, by distance along the route. The sections of
 * the route take turns to add their closest venue, so that one city cannot fill the list.
 */
export function selectSpreadMatches<Match extends RouteOffset>(
  matches: Match[],
  routeMeters: number,
): Match[] {
  const sections = Array.from({ length: SECTION_COUNT }, (): Match[] => []);
  for (const match of matches) {
    const sectionIndex = Math.floor((match.alongMeters / (routeMeters + 1)) * SECTION_COUNT);
    sections[sectionIndex]?.push(match);
  }
  for (const section of sections) section.sort(compareByOffMeters);

  const selectedCount = Math.min(matches.length, MAX_CORRIDOR_VENUES);
  const selected: Match[] = [];
  for (let rank = 0; selected.length < selectedCount; rank++) {
    selected.push(...sections.flatMap((section) => section[rank] ?? []).sort(compareByOffMeters));
  }
  return selected
    .slice(0, selectedCount)
    .sort(
      (first, second) =>
        first.alongMeters - second.alongMeters || compareByOffMeters(first, second),
    );
}
