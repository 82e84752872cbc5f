export interface PushMessage {
  /** The push token of one device. */
  to: string;
  title: string;
  body: string;
  data: { bookingId: string | null; venueId: string | null; notificationId: string };
}

export type PushResult =
  /** `receiptId` is set where the final outcome is known only later. */
  { status: 'accepted'; receiptId: string | null } | { status: 'invalid_token' };

export interface PushSender {
  /** Rejects on a failure that a retry may resolve. */
  send(message: PushMessage): Promise<PushResult>;
  /** Resolves to true if the receipt reports that the device's token is no longer valid. */
  isTokenRejected(receiptId: string): Promise<boolean>;
}
