import { createContext, type ReactElement, type ReactNode, useState } from 'react';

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
