import { createQueue } from "@/entities/queue";
import { createStore } from "@/services/store";
import { writeExport } from "./writeExport";

const IDLE = { status: "idle", progress: 0, outputs: [] };

/** One export at a time. `status` is idle, running, done or failed. `pause` lets the screen and the recorder run between steps. */
export function createExporter({ db, files, pause }) {
  const store = createStore(IDLE);
  const inTurn = createQueue();
  let current = null;
  // What an earlier launch wrote, or half wrote, is of no use to this one. If it won't go now, it goes with the next export.
  inTurn(files.clearFiles).catch(() => {});

  async function run(job, request) {
    const report = (state) => current === job && store.set(state);
    async function onStep(progress) {
      report({ progress });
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
    /** Takes `{ firstDate, lastDate, format, include }`, and replaces the export before it. */
    start(request) {
      const job = (current = {});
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
