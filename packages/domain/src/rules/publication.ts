import type { ManagedVenue } from '../schemas/managed-venue';
import type { Role } from '../schemas/user';

export type PublicationRequirement = 'verification' | 'contact' | 'description';

type PublicationFields = Pick<ManagedVenue, 'street' | 'postcode' | 'phone' | 'description'>;

/** Moderators may run venues too, without an application. */
export function isVerifiedOperator(role: Role): boolean {
  return role !== 'guest';
}

export function listUnmetRequirements(
  venue: PublicationFields,
  ownerRole: Role,
): PublicationRequirement[] {
  const requirements: PublicationRequirement[] = [];
  if (!isVerifiedOperator(ownerRole)) requirements.push('verification');
  if (!venue.street || !venue.postcode || !venue.phone) requirements.push('contact');
  if (!venue.description) requirements.push('description');
  return requirements;
}
