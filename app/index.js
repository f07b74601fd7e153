import { registerRootComponent } from "expo";
import { finishSignInPopup } from "@/platform/signInRedirect";

// Loading App opens the database, which the window that opened the sign-in popup already holds.
if (!finishSignInPopup()) registerRootComponent(require("./App").default);
