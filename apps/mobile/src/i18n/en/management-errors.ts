import type { managementErrors as german } from '../de/management-errors';

export const managementErrors: typeof german = {
  ADDRESS_NOT_FOUND: 'The pin must be in Germany. Please check the location on the map.',
  OPERATOR_NOT_VERIFIED: 'You can publish as soon as we have approved your application.',
  VENUE_INCOMPLETE: 'The profile needs more details before you can publish it.',
  CONTENT_HIDDEN: 'A moderator has hidden this content. Only a moderator can restore it.',
  CONTENT_LIMIT_REACHED: 'You have reached the maximum number of entries. Please delete one first.',
  PHOTO_LIMIT_REACHED: 'You can show up to 12 photos.',
  PHOTO_FORMAT_UNSUPPORTED: 'Please choose a JPEG or PNG photo.',
  PHOTO_TOO_LARGE: 'The photo exceeds 10 MB or 50 megapixels.',
  SPECIAL_NOT_ON_HOUR: 'A special must start on the hour.',
  SPECIAL_TOO_LONG: 'A special can last 24 hours at most.',
  START_IN_PAST: 'The start is in the past.',
  END_NOT_AFTER_START: 'The end must be after the start.',
  REQUEST_ALREADY_OPEN: 'We already have your application and are reviewing it.',
  VENUE_NOT_CLAIMABLE: 'Someone already manages this venue.',
  ALREADY_DECIDED: 'This has already been decided.',
};
