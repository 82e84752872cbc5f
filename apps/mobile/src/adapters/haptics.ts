export interface Haptics {
  play(feedback: 'selection' | 'impact' | 'success' | 'error'): void;
}
