import type { Concept } from './concept';

export const LODGING_CONCEPTS: Concept[] = [
  {
    names: [
      'Hotel Schlossterrassen',
      'Hotel Brückenaffe',
      'Parkhotel Platane',
      'Stadthotel Sternwarte',
      'Hotel Alte Sattlerei',
      'Kurhotel Salinenpark',
      'Hotel Tannenhöhe',
      'Hotel am Flusshafen',
    ],
    areas: ['hotel'],
    properties: ['breakfast', 'wifi', 'parking', 'step_free', 'card_payment', 'dogs', 'terrace'],
    bookingTypes: ['lodging'],
    descriptions: [
      'Ruhige Zimmer in einem Haus der Gründerzeit, Frühstück bis 11 Uhr und Leihräder im Hof.',
      'Familiengeführtes Haus mit 28 Zimmern, Sauna und Blick ins Grüne.',
    ],
    hours: ['24/7', 'Mo-Su 06:30-23:00'],
    offers: [
      ['Einzelzimmer', 8900, 'pro Nacht'],
      ['Doppelzimmer', 12400, 'pro Nacht'],
      ['Suite mit Balkon', 19500, 'pro Nacht'],
      ['Frühstücksbuffet', 1600, 'pro Person'],
    ],
    special: ['Doppelzimmer für Kurzentschlossene', 'Für die kommende Nacht, mit Frühstück.', 9800],
    illustrations: '1f3e8 1f6cf-fe0f 1f6ce-fe0f 1f9f3 1f511 1f950 1f6c1 2615',
    hue: 222,
  },
  {
    names: [
      'Pension am Hang',
      'Gästehaus Rosengarten',
      'Pension Radlerrast',
      'Haus Sonnenwinkel',
      'Gästehaus Weinberg',
      'Pension Kuckucksnest',
    ],
    areas: ['guesthouse'],
    properties: ['breakfast', 'wifi', 'parking', 'dogs', 'children'],
    bookingTypes: ['lodging'],
    descriptions: [
      'Acht Zimmer, ein Garten und zum Frühstück selbst gekochte Marmelade. Fahrräder stehen sicher in der Scheune.',
    ],
    hours: ['Mo-Su 07:00-12:00,15:00-21:00'],
    offers: [
      ['Einzelzimmer mit Frühstück', 5400, 'pro Nacht'],
      ['Doppelzimmer mit Frühstück', 7400, 'pro Nacht'],
    ],
    illustrations: '1f6cf-fe0f 1f3e0 1f373 1f337 2615 1f6b2 1f511 1f36f',
    hue: 195,
  },
  {
    names: [
      'Ferienwohnung Philosophenblick',
      'Ferienhaus Streuobstwiese',
      'Altstadt-Apartments Giebel',
      'Kutscherhäuschen',
      'Schwarzwald-Loft',
    ],
    areas: ['holiday_lodging'],
    properties: ['wifi', 'children', 'parking', 'terrace', 'dogs'],
    bookingTypes: ['lodging'],
    descriptions: [
      'Zwei Schlafzimmer, eine voll ausgestattete Küche und ein Balkon nach Süden. Den Schlüssel finden Sie im Tresor.',
    ],
    hours: [],
    offers: [
      ['Wohnung für bis zu 4 Personen', 11000, 'pro Nacht'],
      ['Endreinigung', 4500, 'einmalig'],
    ],
    illustrations: '1f3e1 1f6cb-fe0f 1f333 1f33b 1f511 1fab4 1f9fa 2600-fe0f',
    hue: 120,
  },
];
