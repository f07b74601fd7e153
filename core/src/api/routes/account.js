import { z } from "zod";
import { defineRoutes } from "../route.js";

const account = z.object({ id: z.uuid(), username: z.string(), name: z.string(), role: z.enum(["student", "teacher"]) });

export const accountRoutes = defineRoutes("Account", {
  getMe: { method: "GET", path: "/me", summary: "The signed-in user", reply: account },
});
