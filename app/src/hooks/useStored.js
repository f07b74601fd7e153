import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** Reads from the phone's database, and again after each write to one of `topics` while the screen is in front. */
export function useStored(topics, queryKey, queryFn, options) {
  return useQuery({ queryKey, queryFn, meta: { topics }, subscribed: useIsFocused(), ...options });
}
