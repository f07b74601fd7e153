// `node --import` this file to run the app's React-free layers in Node.
import { register } from "node:module";

register("./app-import-hooks.js", import.meta.url);
