import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export function lightHaptic(): void {
  // Not every device can vibrate.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
