import type { Concept } from './concept';

export const CELEBRATION_CONCEPTS: Concept[] = [
  {
    names: ['Partyservice Konfetti', 'Häppchen & Co.', 'Festtafel Kurpfalz'],
    areas: ['party_service'],
    properties: ['delivery', 'vegetarian', 'regional', 'vegan'],
    bookingTypes: ['catering'],
    descriptions: [
      'Vom Geburtstag bis zum Richtfest: Wir bringen Buffet, Geschirr und Stehtische und holen alles wieder ab.',
    ],
    hours: ['Mo-Fr 09:00-17:00; Sa 09:00-13:00; PH off'],
    offers: [
      ['Fingerfood', 1650, 'pro Person'],
      ['Badisches Buffet', 2750, 'pro Person'],
    ],
    illustrations: '1f389 1f382 1f96a 1f388 1f9c1 1f37e 1f381 1f362',
    hue: 310,
  },
  {
    names: ['Tafelfreude Catering', 'Kochwerkstatt Lorbeer', 'Feldküche Fein', 'Breisgau Bankett'],
    areas: ['catering'],
    properties: ['delivery', 'organic', 'vegan', 'gluten_free', 'regional'],
    bookingTypes: ['catering'],
    descriptions: [
      'Menüs und Buffets für 20 bis 400 Gäste, auf Wunsch mit Service und Probeessen.',
    ],
    hours: ['Mo-Fr 08:00-18:00; PH off'],
    offers: [
      ['Tagungsimbiss', 1900, 'pro Person'],
      ['Hochzeitsmenü in vier Gängen', 7900, 'pro Person'],
      ['Buffet für 40 Personen', 125000],
    ],
    illustrations: '1f958 1f371 1f37d-fe0f 1f957 1f364 1f942 1f370 1f956',
    hue: 150,
  },
  {
    names: ['Alte Druckerei', 'Orangerie am Park', 'Zehntscheune', 'Bootshaus-Saal'],
    areas: ['event_room'],
    properties: ['step_free', 'parking', 'wifi', 'terrace'],
    bookingTypes: ['event_room', 'catering'],
    descriptions: [
      'Ein heller Saal für bis zu 120 Gäste, mit Bühne, Tontechnik und eigener Küche. Gefeiert wird ohne Sperrstunde.',
    ],
    hours: ['Mo-Fr 10:00-18:00'],
    offers: [
      ['Großer Saal', 95000, 'pro Abend'],
      ['Seminarraum', 4500, 'pro Stunde'],
    ],
    events: [['Tanztee mit Salonorchester', 'Kaffee und Kuchen sind im Preis enthalten.', 1800]],
    illustrations: '1f942 1f3db-fe0f 1f490 1f56f-fe0f 1f37e 1f3b9 2728 1f388',
    hue: 52,
  },
  {
    names: ['Kulturkeller Echo', 'Genussbühne', 'Markthalle am Gleis', 'Sommerdeck'],
    areas: ['events', 'bar'],
    properties: ['live_music', 'card_payment', 'step_free', 'vegetarian'],
    bookingTypes: ['event_room'],
    descriptions: [
      'Konzerte, Kleinkunst und Märkte. Die Bar öffnet eine Stunde vor jeder Veranstaltung.',
    ],
    hours: ['We-Sa 18:00-02:00; Su 11:00-18:00'],
    menu: 'bar',
    offers: [['Jahreskarte', 12000]],
    events: [
      ['Streetfood-Abend', 'Zwölf Stände kochen sich um die Welt.', null],
      ['Krimidinner', 'Ein Fall in vier Gängen.', 7400],
      ['Soul und Suppe', 'Konzert mit Eintopf aus dem Kessel.', 1900],
    ],
    illustrations: '1f39f-fe0f 1f3b8 1f3ad 1f3a4 1f3b6 1f37f 2728 1f379',
    hue: 245,
  },
];
