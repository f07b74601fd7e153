import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { momentOf } from "./itemWords";

/** Returns a function that writes a date and time, with the year unless it is this one. */
export function useMoment() {
  const { format } = useWording();
  const { clock } = useServices();
  return (when) => momentOf(when, format, clock.now());
}
