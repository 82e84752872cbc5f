export interface Toast {
  show(message: string, kind: 'success' | 'error' | 'info'): void;
}
