import { Linking, Platform } from 'react-native';

import { nativeLinks } from '@/adapters/native/links';

test('dials a number without its separators', async () => {
  await nativeLinks.callPhoneNumber('+49 30 / 23125-000');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+493023125000');
});

test("opens directions in the platform's maps app", async () => {
  await nativeLinks.openDirections({ lat: 49.41, lng: 8.7, name: 'Brot & Salz (Altstadt)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=49.41,8.7',
      android: 'geo:49.41,8.7?q=49.41,8.7(Brot%20%26%20Salz%20Altstadt)',
    }),
  );
});
