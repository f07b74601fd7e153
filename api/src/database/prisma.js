import { createRequire } from "node:module";
import { generatedClientFolder } from "./generateClient.js";

export const { Prisma, PrismaClient } = createRequire(import.meta.url)(generatedClientFolder());

export const isUniqueViolation = (error) => error?.code === "P2002";
