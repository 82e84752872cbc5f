import type { Links } from '@/adapters/links';

import { browserToast } from './toast';

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserLinks: Links = {
  openUrl,
  openDirections: ({ lat, lng }) =>
    openUrl(`https://www.openstreetmap.org/directions?to=${lat},${lng}`),
  callPhoneNumber: async (phoneNumber) => browserToast.show(`Call: ${phoneNumber}`, 'info'),
  shareText: async (text) => browserToast.show(`Share sheet: ${text}`, 'info'),
  openSettings: async () => browserToast.show('System settings', 'info'),
};
