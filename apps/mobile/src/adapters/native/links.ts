import { Linking, Platform, Share } from 'react-native';

import type { Links } from '../links';

export const nativeLinks: Links = {
  openUrl: (url) => Linking.openURL(url),

  callPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),

  openDirections({ lat, lng, name }) {
    const coordinates = `${lat},${lng}`;
    // In a geo: URI parentheses delimit the label, and encodeURIComponent leaves them as they are.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${coordinates}`
        : `geo:${coordinates}?q=${coordinates}(${label})`,
    );
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  openSettings: () => Linking.openSettings(),
};
