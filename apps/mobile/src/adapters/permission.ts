export interface Permission {
  status: 'undetermined' | 'granted' | 'denied';
  /** False once the system no longer shows its prompt; only Settings can grant the permission. */
  canAskAgain: boolean;
}
