// iOS presents one modal at a time. A second one never appears, and its invisible host then swallows every touch.
import { useEffect, useState } from "react";
import { Alert, Modal, Platform } from "react-native";

// An unmounted modal reports no dismissal. It isn't animated, and is gone within a few frames.
const HANDOVER_MS = 150;
// Without this list an iPhone turns upright for each dialog.
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];
let onScreen = 0;

/** Covers the whole screen for as long as it is rendered. It may follow another dialog at once, but stand beside none. */
export function Dialog({ title, onClose, children }) {
  const [waiting, setWaiting] = useState(() => Platform.OS === "ios" && onScreen > 0);

  useEffect(() => {
    if (Platform.OS !== "ios") return undefined;
    onScreen++;
    const timer = setTimeout(() => setWaiting(false), HANDOVER_MS);
    return () => {
      clearTimeout(timer);
      setTimeout(() => onScreen--, HANDOVER_MS);
    };
  }, []);

  if (waiting) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent supportedOrientations={ORIENTATIONS} aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

function askWithAlert({ title, body, confirmLabel, cancelLabel, destructive }) {
  return new Promise((resolve) =>
    Alert.alert(title, body, [
      { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
      { text: confirmLabel, style: destructive ? "destructive" : "default", onPress: () => resolve(true) },
    ]),
  );
}

/** On iOS, asks with the system's alert, which has a window of its own and so can lie over a dialog. Null elsewhere. */
export const systemConfirm = Platform.OS === "ios" ? askWithAlert : null;
