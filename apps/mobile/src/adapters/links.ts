import type { Position } from './location';

/** Each function rejects when no installed app handles the request, such as a call on a tablet. */
export interface Links {
  openUrl(url: string): Promise<void>;
  callPhoneNumber(phoneNumber: string): Promise<void>;
  openDirections(destination: Position & { name: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
}
