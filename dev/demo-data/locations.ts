import type { Coordinates } from '@restaurant-finder/domain';

import { getCyclic } from './get-cyclic';

type Point = [lat: number, lng: number];

/** Venues are spread along the line from `from` to `to`, which keeps them out of the river. */
type District = [town: string, postcode: string, from: Point, to: Point];

const OLD_TOWN: District = ['Heidelberg', '69117', [49.4102, 8.6995], [49.4118, 8.7115]];
const BERGHEIM: District = ['Heidelberg', '69115', [49.4083, 8.6893], [49.4072, 8.676]];
const WESTSTADT: District = ['Heidelberg', '69115', [49.4042, 8.6895], [49.3985, 8.683]];
const NEUENHEIM: District = ['Heidelberg', '69120', [49.4145, 8.69], [49.4195, 8.684]];

const HEIDELBERG_DISTRICTS: District[] = [
  OLD_TOWN,
  BERGHEIM,
  NEUENHEIM,
  OLD_TOWN,
  WESTSTADT,
  ['Heidelberg', '69121', [49.424, 8.686], [49.431, 8.684]],
  OLD_TOWN,
  ['Heidelberg', '69115', [49.4005, 8.673], [49.4035, 8.663]],
  ['Heidelberg', '69126', [49.389, 8.688], [49.377, 8.689]],
];

const FREIBURG_DISTRICTS: District[] = [
  ['Freiburg im Breisgau', '79098', [47.9975, 7.846], [47.9935, 7.854]],
  ['Freiburg im Breisgau', '79106', [47.999, 7.836], [47.994, 7.834]],
  ['Freiburg im Breisgau', '79102', [47.9895, 7.848], [47.987, 7.862]],
];

const FREIBURG_NAME_PATTERN =
  /Bächle|Münster|Dreisam|Breisgau|Schwarzwald|Tannen|Kuckuck|Vigna|Bambus|Bitterorange|Malztenne|Kebap/;

/** The towns from Heidelberg to Heilbronn. */
const ROUTE_DISTRICTS: District[] = [
  ['Neckargemünd', '69151', [49.3925, 8.796], [49.388, 8.801]],
  ['Sinsheim', '74889', [49.2545, 8.872], [49.2515, 8.885]],
  ['Heilbronn', '74072', [49.1435, 9.219], [49.138, 9.222]],
  ['Meckesheim', '74909', [49.3235, 8.815], [49.32, 8.821]],
  ['Bad Rappenau', '74906', [49.2395, 9.098], [49.237, 9.108]],
  ['Kirchardt', '74912', [49.206, 8.989], [49.2035, 8.995]],
  ['Leimen', '69181', [49.351, 8.688], [49.345, 8.69]],
  ['Bammental', '69245', [49.358, 8.775], [49.354, 8.782]],
];

const STREETS = [
  'Kelterweg',
  'Färbergasse',
  'Am Mühlgraben',
  'Lindenallee',
  'Küferstraße',
  'Alter Marktweg',
  'Gerbersteige',
  'Rebengasse',
  'Zunftplatz',
  'Fährweg',
  'Brunnenwinkel',
];

/** Multiples of an irrational number, modulo 1, spread evenly without a random generator. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const MAX_OFFSET_DEGREES = 0.0008;

export interface DemoAddress extends Coordinates {
  street: string;
  postcode: string;
  town: string;
}

export function createAddress(
  venueName: string,
  venueIndex: number,
  isInHeidelberg: boolean,
): DemoAddress {
  const otherDistricts = FREIBURG_NAME_PATTERN.test(venueName)
    ? FREIBURG_DISTRICTS
    : ROUTE_DISTRICTS;
  const districts = isInHeidelberg ? HEIDELBERG_DISTRICTS : otherDistricts;
  const [town, postcode, from, to] = getCyclic(districts, venueIndex);
  const fraction = (0.2 + venueIndex * GOLDEN_RATIO) % 1;
  const offset = (((0.5 + venueIndex * Math.SQRT2) % 1) * 2 - 1) * MAX_OFFSET_DEGREES;
  return {
    street: `${getCyclic(STREETS, venueIndex)} ${((venueIndex * 7) % 58) + 4}`,
    postcode,
    town,
    lat: Number((from[0] + (to[0] - from[0]) * fraction + offset).toFixed(6)),
    lng: Number((from[1] + (to[1] - from[1]) * fraction + offset).toFixed(6)),
  };
}
