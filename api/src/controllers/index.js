import { accountControllers } from "./account.js";
import { courseControllers } from "./courses.js";
import { itemControllers } from "./items.js";
import { studyControllers } from "./study.js";

/** Each controller under the name of its route in core's table. */
export const controllers = {
  ...accountControllers,
  ...courseControllers,
  ...itemControllers,
  ...studyControllers,
};
