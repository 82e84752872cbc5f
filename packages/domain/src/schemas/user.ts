import { type } from 'arktype';

import { Locale } from './catalog';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 100;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

export const Role = type("'guest' | 'operator' | 'moderator'");
export type Role = typeof Role.infer;

/** Trims and lower-cases the address. */
export const EmailAddress = type('string <= 254')
  .pipe((text) => text.trim().toLowerCase())
  .to('string.email');

/** `displayName` is empty until the user enters one or sends a booking request. */
export const User = type({
  id: 'string',
  email: 'string',
  displayName: 'string',
  phone: 'string | null',
  locale: Locale,
  role: Role,
});
export type User = typeof User.infer;

/** `phone` is accepted as typed; null or an empty string removes it. */
export const ProfileUpdate = type({
  'displayName?': type('string.trim').to(type.string.atMostLength(MAX_NAME_LENGTH)),
  'phone?': 'string <= 50 | null',
  'locale?': Locale,
});
export type ProfileUpdate = typeof ProfileUpdate.infer;

export const FeedbackInput = type({
  text: type('string.trim').to(
    type.string.atLeastLength(MIN_FEEDBACK_LENGTH).atMostLength(MAX_FEEDBACK_LENGTH),
  ),
  appVersion: 'string <= 50',
});
export type FeedbackInput = typeof FeedbackInput.infer;
