import { refusalToToggle } from "@els/core/feedback/permissions";
import { enforce } from "./access.js";
import { refuseIfErased } from "./content.js";
import { announce, publishWithReplies } from "./publishing.js";
import { receiptFor, requireItem } from "./viewing.js";

function store({ tx, viewer }, itemId, flag, on) {
  if (flag !== "meToo") return tx.item.update({ where: { id: itemId }, data: { [flag]: on }, select: { id: true } });
  const mark = { itemId, userId: viewer.id };
  return on ? tx.meToo.create({ data: mark }) : tx.meToo.deleteMany({ where: mark });
}

/** Sets "pinned", "hidden", "answered" or the viewer's "meToo". None of them changes a text, and a repeat changes nothing. */
export async function toggle(write, itemId, flag, on) {
  const { tx, viewer, now } = write;
  const item = await requireItem(tx, viewer, itemId);
  enforce(refusalToToggle(viewer.role, flag, item));
  if (item[flag] !== on) {
    await store(write, itemId, flag, on);
    await (flag === "hidden" ? publishWithReplies(write, itemId) : announce(write, [itemId]));
  }
  return receiptFor(tx, viewer, itemId, now);
}

/** Unlike the teachers' marks, this one may have waited on a phone. */
export async function setMeToo(write, itemId, input) {
  await refuseIfErased(write, input);
  return toggle(write, itemId, "meToo", input.on);
}
