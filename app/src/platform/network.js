import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createStore } from "@/services/store";

// As it comes, NetInfo asks Google every minute whether the internet is there. Our own requests tell us that.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A store of `{ online, wifi }`. Until the system has answered, the phone counts as online but not on Wi-Fi. */
export const network = createStore({ online: true, wifi: false });

NetInfo.addEventListener(({ isConnected, type }) => network.set({ online: isConnected !== false, wifi: type === "wifi" || type === "ethernet" }));

// iOS reports no change that happened while the app was suspended.
AppState.addEventListener("change", (state) => state === "active" && NetInfo.refresh());
