import { createStore } from "@/services/store";

// NetInfo would probe the server every minute, and in Chromium it doesn't listen to these events.
const read = () => ({ online: navigator.onLine, wifi: navigator.onLine && navigator.connection?.type !== "cellular" });

export const network = createStore(read());

for (const event of ["online", "offline"]) addEventListener(event, () => network.set(read()));
navigator.connection?.addEventListener("change", () => network.set(read()));
