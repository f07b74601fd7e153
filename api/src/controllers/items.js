import { rosterOf, setExtension } from "../services/feedback/deadlines.js";
import { deleteItem, editItem } from "../services/feedback/editing.js";
import { earlierTexts, fullText } from "../services/feedback/passages.js";
import { createItem } from "../services/feedback/posting.js";
import { searchItems } from "../services/feedback/search.js";
import { listChanges, listItems, listOpenQuestions } from "../services/feedback/thread.js";
import { setMeToo, toggle } from "../services/feedback/toggling.js";
import { requireItem } from "../services/feedback/viewing.js";
import { asTeacher, callOf, reading, writing } from "./inCourse.js";

const toggling = (flag) => writing((write, { params, body }) => toggle(write, params.itemId, flag, body.on));
const queuedIfLarge = (handle) => ({ before: ({ largePosts }) => largePosts, handle });

export const itemControllers = {
  listItems: reading(({ db, viewer }, { query }) => listItems(db, viewer, query)),
  listChanges: reading(({ db, viewer }, { query }) => listChanges(db, viewer, query)),
  searchItems: reading(({ db, viewer }, { query }) => searchItems(db, viewer, query)),
  listOpenQuestions: reading(asTeacher(({ db, viewer }) => listOpenQuestions(db, viewer))),
  getItem: reading(({ db, viewer }, { params }) => requireItem(db, viewer, params.itemId)),
  getPassages: reading(({ db, viewer }, { params }) => fullText(db, viewer, params.itemId)),
  getEarlierTexts: reading(({ db, viewer }, { params }) => earlierTexts(db, viewer, params.itemId)),
  getRoster: reading(asTeacher(({ db, viewer }, { params }) => rosterOf(db, viewer, params.itemId))),
  createItem: queuedIfLarge((request) => createItem(request.db, callOf(request), request.body)),
  editItem: queuedIfLarge(writing((write, { params, body }) => editItem(write, params.itemId, body))),
  deleteItem: writing((write, { params }) => deleteItem(write, params.itemId)),
  setExtension: writing(asTeacher((write, { params, body }) => setExtension(write, params.itemId, body))),
  setMeToo: writing((write, { params, body }) => setMeToo(write, params.itemId, body)),
  setPinned: toggling("pinned"),
  setHidden: toggling("hidden"),
  setAnswered: toggling("answered"),
};
