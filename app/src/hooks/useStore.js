import { useSyncExternalStore } from "react";
import { useServices } from "@/context/ServicesContext";

export const useStore = (store) => useSyncExternalStore(store.subscribe, store.get);

export const useSettings = () => useStore(useServices().settings);
