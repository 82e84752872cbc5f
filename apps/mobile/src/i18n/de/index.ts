import { account } from './account';
import { areas } from './areas';
import { booking } from './booking';
import { common } from './common';
import { discover } from './discover';
import { dishes } from './dishes';
import { errors } from './errors';
import { favourites } from './favourites';
import { filter } from './filter';
import { hours } from './hours';
import { inbox } from './inbox';
import { managementErrors } from './management-errors';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { operator } from './operator';
import { properties } from './properties';
import { route } from './route';
import { signIn } from './sign-in';
import { towns } from './towns';
import { venue } from './venue';
import { whatsOn } from './whats-on';

export const de = {
  account,
  areas,
  booking,
  common,
  discover,
  dishes,
  errors: { ...errors, ...managementErrors },
  favourites,
  filter,
  hours,
  inbox,
  map,
  moderation,
  notifications,
  operator,
  properties,
  route,
  signIn,
  towns,
  venue,
  whatsOn,
};
