import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read `text` out whenever it is new. Unlike Android and browsers, iOS has no live regions. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
