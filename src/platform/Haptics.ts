export type HapticEffect = 'impact' | 'selection' | 'success' | 'error';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
