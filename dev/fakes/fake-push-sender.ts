import type { PushMessage, PushSender } from '../../apps/server/src/notifications/push-sender';

export interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    send(message) {
      sentMessages.push(message);
      return Promise.resolve({ status: 'accepted', receiptId: null });
    },
    isTokenRejected: () => Promise.resolve(false),
  };
}
