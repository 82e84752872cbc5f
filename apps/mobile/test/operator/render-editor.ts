import { server } from '../support';
import { renderEnglishApp } from '../support/interactions';

type VenueValues = Parameters<typeof server.createOwnedVenue>[0];

/** Opens a page of the operator console for a new venue, after `prepareVenue` has added content. */
export async function renderEditor(
  page: string,
  {
    values = {},
    prepareVenue,
  }: { values?: VenueValues; prepareVenue?: (venueId: string) => Promise<unknown> } = {},
) {
  const { operator, venue, edit } = await server.createOwnedVenue(values);
  await prepareVenue?.(venue.id);
  const app = await renderEnglishApp({
    user: operator,
    path: `/operator/venue/${venue.id}/${page}`,
  });
  return {
    ...app,
    operator,
    edit,
    getSavedVenue: () => operator.api.venues.getManaged({ id: venue.id }),
  };
}
