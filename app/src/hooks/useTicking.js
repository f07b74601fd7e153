import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "@/context/ServicesContext";

/** Calls `read` every `ms` while the screen can be seen, and returns its latest result. `read` must be stable. */
export function useTicking(read, ms) {
  const { foreground } = useServices();
  const [value, setValue] = useState(read);

  useFocusEffect(
    useCallback(() => {
      const refresh = () => foreground.get().active && setValue(read());
      refresh();
      const timer = setInterval(refresh, ms);
      const stopFollowing = foreground.subscribe(refresh);
      return () => {
        clearInterval(timer);
        stopFollowing();
      };
    }, [read, ms, foreground]),
  );
  return value;
}
