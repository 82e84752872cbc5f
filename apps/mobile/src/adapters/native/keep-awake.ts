import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keep-awake';

const KEEP_AWAKE_TAG = 'navigation';

export const nativeKeepAwake: KeepAwake = {
  activate() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
