import { AccessibilityInfo, Platform } from "react-native";

/** iOS has no setting for the time to take action, and reaching a button by swipes takes a while. */
const WITH_VOICE_OVER_MS = 60_000;

/** At least `usualMs`, and longer for an owner who has asked the system for more time. */
export async function getUndoTimeout(usualMs: number): Promise<number> {
  if (Platform.OS === "android") {
    return Math.max(usualMs, await AccessibilityInfo.getRecommendedTimeoutMillis(usualMs));
  }
  return (await AccessibilityInfo.isScreenReaderEnabled()) ? WITH_VOICE_OVER_MS : usualMs;
}
