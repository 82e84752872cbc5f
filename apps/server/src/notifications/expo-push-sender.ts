import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';

import type { PushSender } from './push-sender';

const REQUEST_TIMEOUT_MS = 10_000;

/** Expo's error messages repeat the push token, so only their codes are kept. */
function throwRequestError({ statusCode, code }: { statusCode?: number; code?: string }): never {
  throw new Error(
    `Expo push request failed with status ${statusCode ?? 'none'} and code ${code ?? 'none'}`,
  );
}

function getErrorCode(result: ExpoPushTicket | ExpoPushReceipt | undefined): string | undefined {
  return result?.status === 'error' ? result.details?.error : undefined;
}

/** `accessToken` is required only if the Expo project has enhanced push security enabled. */
export function createExpoPushSender(accessToken?: string): PushSender {
  const httpAgent = new Agent({
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
  });
  const expo = new Expo({ accessToken, httpAgent });
  return {
    async send(message) {
      const [ticket] = await expo
        .sendPushNotificationsAsync([{ ...message, sound: 'default', priority: 'high' }])
        .catch(throwRequestError);
      if (ticket?.status === 'ok') return { status: 'accepted', receiptId: ticket.id };
      if (getErrorCode(ticket) === 'DeviceNotRegistered') return { status: 'invalid_token' };
      throw new Error(`Expo refused the push message with code ${getErrorCode(ticket) ?? 'none'}`);
    },
    async isTokenRejected(receiptId) {
      const receipts = await expo
        .getPushNotificationReceiptsAsync([receiptId])
        .catch(throwRequestError);
      return getErrorCode(receipts[receiptId]) === 'DeviceNotRegistered';
    },
  };
}
