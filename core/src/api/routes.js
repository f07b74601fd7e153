import { accountRoutes } from "./routes/account.js";
import { courseRoutes } from "./routes/courses.js";
import { itemRoutes } from "./routes/items.js";
import { studyRoutes } from "./routes/study.js";

/** Every route by name. The server mounts and validates from this table, the app calls from it, and OpenAPI is made from it. */
export const routes = {
  ...accountRoutes,
  ...courseRoutes,
  ...itemRoutes,
  ...studyRoutes,
};
