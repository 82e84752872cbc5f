import type { ManagedVenue } from '@restaurant-finder/domain';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/navigate-back';
import { useVenueParameters } from './venue-routes';
import { VenueScreen, type VenueScreenProps } from './venue-screen';

/** Replaces the editor's values with the latest saved ones. */
export const ReloadContext = createContext<(() => void) | null>(null);

interface SnapshotProps<Data> {
  data: Data;
  children: (data: Data) => ReactNode;
}

/**
 * Holds `data` as it was when the editor opened. Its version is sent with the edit, so that the
 * server refuses to overwrite a change that the operator has not seen.
 */
export function Snapshot<Data>({ data, children }: SnapshotProps<Data>): ReactElement {
  const [snapshot, setSnapshot] = useState({ data, reloadCount: 0 });
  return (
    <ReloadContext
      key={snapshot.reloadCount}
      value={() => setSnapshot({ data, reloadCount: snapshot.reloadCount + 1 })}
    >
      {children(snapshot.data)}
    </ReloadContext>
  );
}

/** A screen with a form that edits the route's venue. */
export function EditorScreen({ children, ...props }: VenueScreenProps): ReactElement {
  return (
    <VenueScreen {...props}>{(venue) => <Snapshot data={venue}>{children}</Snapshot>}</VenueScreen>
  );
}

interface EntryEditorScreenProps<Entry> {
  titles: { add: string; edit: string };
  listEntries: (venue: ManagedVenue) => Entry[];
  /** `entry` is undefined for a new entry. */
  children: (venue: ManagedVenue, entry: Entry | undefined) => ReactNode;
}

/** A screen with a form that adds an entry to the route's venue, or edits the route's entry. */
export function EntryEditorScreen<Entry extends { id: string }>({
  titles,
  listEntries,
  children,
}: EntryEditorScreenProps<Entry>): ReactElement {
  const { entryId } = useVenueParameters();
  return (
    <EditorScreen title={entryId ? titles.edit : titles.add}>
      {(venue) => {
        const entry = listEntries(venue).find(({ id }) => id === entryId);
        return entryId && !entry ? <MissingEntryState /> : children(venue, entry);
      }}
    </EditorScreen>
  );
}

export function MissingEntryState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('operator.missingEntry.title')}
      message={t('operator.missingEntry.message')}
      action={{ label: t('common.back'), onPress: navigateBack }}
    />
  );
}
