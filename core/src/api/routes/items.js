import { z } from "zod";
import { MAX_ITEM_REQUEST_BYTES } from "../../feedback/limits.js";
import * as replies from "../../feedback/replies.js";
import * as requests from "../../feedback/requests.js";
import { defineRoutes } from "../route.js";
import { inCourse } from "./courses.js";

const itemParams = z.object({ courseId: requests.id, itemId: requests.id });
const onItem = (method, path, summary, rest) => inCourse(method, `/items/:itemId${path}`, summary, { params: itemParams, ...rest });
const writing = (body) => ({ body, reply: replies.receipt, maxBodyBytes: MAX_ITEM_REQUEST_BYTES });
const toggling = { body: requests.toggle, reply: replies.receipt };

export const itemRoutes = defineRoutes("Items", {
  listItems: inCourse("GET", "/items", "A page of the thread, newest first", { query: requests.pageQuery, reply: replies.itemPage }),
  listChanges: inCourse("GET", "/changes", "What has changed since a cursor", { query: requests.changesQuery, reply: replies.changes }),
  searchItems: inCourse("GET", "/search", "Search titles, bodies and passages", { query: requests.searchQuery, reply: replies.searchPage }),
  listOpenQuestions: inCourse("GET", "/questions", "Open questions, most shared first (teachers)", { reply: replies.itemList }),
  createItem: inCourse("POST", "/items", "Post an item; a repeat returns the first receipt", writing(requests.newItem)),
  getItem: onItem("GET", "", "One item", { reply: replies.item }),
  editItem: onItem("PUT", "", "Edit one's own item within 24 hours", writing(requests.itemEdit)),
  deleteItem: onItem("DELETE", "", "Delete one's own item within 24 hours", { reply: replies.receipt }),
  getPassages: onItem("GET", "/passages", "The full text of a transcript or submission", { reply: replies.fullText }),
  getEarlierTexts: onItem("GET", "/earlier-texts", "What a submission said before its edits", { reply: replies.earlierTexts }),
  setMeToo: onItem("PUT", "/me-too", "Share a classmate's question (students)", { ...toggling, body: requests.queuedToggle }),
  setPinned: onItem("PUT", "/pinned", "Pin an item (teachers)", toggling),
  setHidden: onItem("PUT", "/hidden", "Hide a comment and its replies from classmates (teachers)", toggling),
  setAnswered: onItem("PUT", "/answered", "Mark a question answered (teachers)", toggling),
  setExtension: onItem("PUT", "/extension", "Extend a deadline for one or all (teachers)", { body: requests.extension, reply: replies.receipt }),
  getRoster: onItem("GET", "/roster", "Who has submitted an assignment (teachers)", { reply: replies.roster }),
});
