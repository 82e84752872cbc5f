import { fileURLToPath } from 'node:url';
import { type Area, AREAS } from '@restaurant-finder/domain';
import * as lucide from 'lucide';
import sharp from 'sharp';

import { areaAppearances } from '../../apps/mobile/src/theme/area-appearance';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/pins/', import.meta.url);

/** The icons of the app's `areaIcons`, whose React Native components do not load in Node. */
const ICONS: Record<Area, lucide.IconNode> = {
  restaurant: lucide.Utensils,
  cafe_brunch: lucide.Coffee,
  snack: lucide.Sandwich,
  fast_food: lucide.Hamburger,
  pizza_delivery: lucide.Pizza,
  delivery_service: lucide.Bike,
  bakery: lucide.Croissant,
  butcher: lucide.Beef,
  pub: lucide.Beer,
  bar: lucide.Martini,
  hotel: lucide.Hotel,
  guesthouse: lucide.BedDouble,
  holiday_lodging: lucide.House,
  party_service: lucide.PartyPopper,
  catering: lucide.ChefHat,
  event_room: lucide.Wine,
  events: lucide.Ticket,
};

function drawIcon(icon: lucide.IconNode): string {
  const elements = icon.map(([tagName, attributes]) => {
    const attributeTexts = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tagName} ${attributeTexts.join(' ')}/>`;
  });
  return elements.join('');
}

function drawPin(area: Area): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="144" height="144" viewBox="-24 -24 48 48">
      <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="1.3"/></filter>
      <circle cy="1" r="20" opacity="0.3" filter="url(#blur)"/>
      <circle r="20" fill="white"/>
      <circle r="17.5" fill="${areaAppearances[area].color}"/>
      <g transform="scale(0.84) translate(-12 -12)" fill="none" stroke="white" stroke-width="2.2"
        stroke-linecap="round" stroke-linejoin="round">${drawIcon(ICONS[area])}</g>
    </svg>`;
}

for (const area of AREAS) {
  await sharp(Buffer.from(drawPin(area))).toFile(
    fileURLToPath(new URL(`${area}.png`, OUTPUT_DIRECTORY)),
  );
}
