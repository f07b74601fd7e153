import { accountControllers } from "./account.js";

/** Each controller under the name of its route in core's table. */
export const controllers = {
  ...accountControllers,
};
