import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";

const yearOf = (when) => new Date(when).getFullYear();

/** Returns a function that writes a date and time, with the year unless it is this one. */
export function useMoment() {
  const { format } = useWording();
  const { clock } = useServices();
  return (when) => (yearOf(when) === yearOf(clock.now()) ? format.dateTime(when) : `${format.date(when)}, ${format.time(when)}`);
}
