/** Every `code` that a refusal can carry, with its HTTP status. The app translates codes; `error` is English, for developers. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,

  teachers_only: 403,
  students_only: 403,
  not_author: 403,
  edit_window_closed: 403,
  course_not_found: 404,
  item_not_found: 404,
  parent_not_found: 404,
  passage_not_found: 404,
  member_not_found: 404,
  teacher_not_found: 404,
  join_code_unknown: 404,
  removed_from_course: 403,
  id_taken: 409,
  item_deleted: 409,
  too_many_edits: 409,
  last_teacher: 409,
  wrong_kind: 422,
  extension_too_early: 422,
  data_deleted: 410,

  study_code_unknown: 404,
  not_participating: 409,
  session_unknown: 409,
};

/** A refusal, as the server throws it and as the app's client rebuilds it. */
export class ApiError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = ERROR_STATUS[code];
  }
}
