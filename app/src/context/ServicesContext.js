import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";

const ServicesContext = createContext(null);

// Queries read the phone's database, so they run offline. Services decide themselves when to call the backend.
const DEFAULTS = { queries: { networkMode: "always", retry: false, gcTime: 60_000 }, mutations: { networkMode: "always" } };

export function ServicesProvider({ services, children }) {
  const [queries] = useState(() => new QueryClient({ defaultOptions: DEFAULTS }));

  useEffect(() => {
    const stopWatching = services.db.onChange((topics) =>
      queries.invalidateQueries({
        predicate: (query) => query.meta?.topics.some((topic) => topics.includes(topic)),
        // A locked phone records on; its screens reload when it is unlocked.
        refetchType: focusManager.isFocused() ? "active" : "none",
      }),
    );
    const stopFollowing = services.foreground.subscribe(({ active }) => focusManager.setFocused(active));
    return () => {
      stopWatching();
      stopFollowing();
    };
  }, [services, queries]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export const useServices = () => useContext(ServicesContext);
