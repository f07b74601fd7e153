// Builds the web app if it is stale, then runs the command line with this script's arguments.
await import("./build-web.js");
await import("../api/src/cli.js");
