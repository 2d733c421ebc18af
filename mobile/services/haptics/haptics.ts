import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  playLightImpact: () => void;
}

export function createHaptics(): Haptics {
  return { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) };
}
