import { fireEvent, screen } from '@testing-library/react-native';

import { getPositionAt } from '../support';
import { enterText, pressButton, pressControl } from '../support/interactions';

/** Opens the map of the venue form, and presses it. */
export async function placePin() {
  await pressButton(/Location on the map/);
  fireEvent(await screen.findByTestId('map'), 'press', getPositionAt(400));
}

export async function fillVenueForm() {
  await enterText('Venue name', 'Weinstube am Tor');
  await pressControl('checkbox', 'Restaurant');
  await enterText('Description', 'Flammkuchen und Wein');
  await enterText('Street and number', 'Färbergasse 2');
  await enterText('Postcode', '69117');
  await enterText('Town', 'Heidelberg');
  await placePin();
  await pressButton('Use this location');
  await enterText('Phone', '030 23125000');
  await pressControl('checkbox', 'Table');
}
