import type { Permission } from '@/adapters/permission';

export interface FakePermission {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** As a change in the system's settings. */
  setPermissionStatus(status: Permission['status']): void;
  setPromptResponse(status: 'granted' | 'denied'): void;
}

export function createFakePermission(initialStatus: Permission['status']): FakePermission {
  let status = initialStatus;
  let promptResponse: Permission['status'] = 'granted';

  async function getPermission(): Promise<Permission> {
    return { status, canAskAgain: status !== 'denied' };
  }

  return {
    getPermission,
    requestPermission() {
      if (status === 'undetermined') status = promptResponse;
      return getPermission();
    },
    setPermissionStatus(nextStatus) {
      status = nextStatus;
    },
    setPromptResponse(response) {
      promptResponse = response;
    },
  };
}
