import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/navigate-back';

import {
  QueryScreen,
  type QueryScreenProps,
  VenueScreen,
  type VenueScreenProps,
} from './operator-screen';
import { FormSkeleton } from './skeletons';
import { Snapshot } from './snapshot';
import { useVenueParameters } from './venue-routes';

/** A screen with a form that edits the route's venue. */
export function EditorScreen({ children, ...props }: VenueScreenProps): ReactElement {
  return (
    <VenueScreen {...props}>{(venue) => <Snapshot data={venue}>{children}</Snapshot>}</VenueScreen>
  );
}

interface EntryEditorScreenProps<Data, Entry> extends Pick<QueryScreenProps<Data>, 'query'> {
  titles: { add: string; edit: string };
  listEntries: (data: Data) => Entry[];
  /** `entry` is undefined for a new entry. */
  children: (data: Data, entry: Entry | undefined) => ReactNode;
}

/** A screen with a form that adds an entry, or edits the one that the route names. */
export function EntryEditorScreen<Data, Entry extends { id: string }>({
  titles,
  query,
  listEntries,
  children,
}: EntryEditorScreenProps<Data, Entry>): ReactElement {
  const { entryId } = useVenueParameters();

  function renderForm(data: Data): ReactNode {
    const entry = listEntries(data).find(({ id }) => id === entryId);
    return entryId && !entry ? <MissingEntryState /> : children(data, entry);
  }

  return (
    <QueryScreen
      title={entryId ? titles.edit : titles.add}
      query={query}
      skeleton={<FormSkeleton />}
    >
      {(data) => <Snapshot data={data}>{renderForm}</Snapshot>}
    </QueryScreen>
  );
}

function MissingEntryState(): ReactElement {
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
