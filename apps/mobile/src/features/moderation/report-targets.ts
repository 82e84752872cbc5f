import type { Photo, ReportInput, VenueDetail } from '@restaurant-finder/domain';
import type { TFunction } from 'i18next';

export interface ReportTarget extends Pick<ReportInput, 'targetType' | 'targetId'> {
  label: string;
  photo?: Photo;
}

export function getVenueTarget(venue: VenueDetail): ReportTarget {
  return { targetType: 'venue', targetId: venue.id, label: venue.name };
}

/** Lists the venue itself, followed by its photos, specials and events. */
export function listReportTargets(venue: VenueDetail, t: TFunction): ReportTarget[] {
  const photos = [...venue.photos, ...venue.events.flatMap((event) => event.photo ?? [])];
  // A weekly special repeats its titles, and the next occurrence represents all.
  const specials = venue.specials.filter(
    (special) => venue.specials.find(({ title }) => title === special.title) === special,
  );
  return [
    getVenueTarget(venue),
    ...photos.map((photo, index): ReportTarget => ({
      targetType: 'photo',
      targetId: photo.id,
      label: t('moderation.report.photo', { number: index + 1 }),
      photo,
    })),
    ...specials.map(({ id, title }): ReportTarget => ({
      targetType: 'special',
      targetId: id,
      label: title,
    })),
    ...venue.events.map(({ id, title }): ReportTarget => ({
      targetType: 'event',
      targetId: id,
      label: title,
    })),
  ];
}
