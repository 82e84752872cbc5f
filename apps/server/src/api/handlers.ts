import { managementHandlers, venueManagementHandlers } from '../management/management-handlers';
import { mapHandlers } from '../map/map-handlers';
import { moderationHandlers } from '../moderation/moderation-handlers';
import { corridorHandlers, routingHandlers } from '../routing/routing-handlers';
import { townHandlers } from '../towns/town-handlers';
import { venueHandlers } from '../venues/venue-handlers';
import { whatsOnHandlers } from '../whats-on/whats-on-handlers';

/** The implementation of the contract, with the same structure. */
export const handlers = {
  towns: townHandlers,
  venues: { ...venueHandlers, ...venueManagementHandlers, ...mapHandlers, ...corridorHandlers },
  ...managementHandlers,
  ...moderationHandlers,
  ...routingHandlers,
  ...whatsOnHandlers,
};
