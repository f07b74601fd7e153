import { createQueue } from "@/entities/queue";
import { createStore } from "@/services/store";
import { writeExport } from "./writeExport";

const IDLE = { status: "idle", outputs: [] };

/** One export at a time. `status` is idle, running, done or failed. `pause` lets the screen and the recorder run between steps. */
export function createExporter({ db, files, pause }) {
  const store = createStore(IDLE);
  const progress = createStore({ percent: 0 });
  const inTurn = createQueue();
  let current = null;
  // What an earlier launch wrote, or half wrote, is of no use to this one. If it won't go now, it goes with the next export.
  inTurn(files.clearFiles).catch(() => {});

  async function run(job, request) {
    const report = (state) => current === job && store.set(state);
    async function onStep(fraction) {
      if (current === job) progress.set({ percent: Math.floor(100 * fraction) });
      await pause();
      if (current !== job) throw new Error("The export was cancelled.");
    }
    try {
      files.clearFiles();
      report({ status: "done", outputs: await writeExport({ db, files, onStep }, request) });
    } catch {
      report({ status: "failed" });
    }
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    /** A store of `{ percent }`. It stands apart, so that a step redraws one line and not the whole form. */
    progress: { get: progress.get, subscribe: progress.subscribe },
    /** Takes `{ firstDate, lastDate, format, include }`, and replaces the export before it. */
    start(request) {
      const job = (current = {});
      progress.set({ percent: 0 });
      store.set({ ...IDLE, status: "running" });
      return inTurn(() => run(job, request));
    },
    /** Stops a running export. Finished files stay until the next one or the next launch, since another app may still be reading them. */
    cancel() {
      current = null;
      store.set(IDLE);
    },
    share: ({ file, mimeType }) => files.shareFile(file, { mimeType }),
  };
}
