/** A refusal that the screens translate by its `code`. */
export class RecordingError extends Error {
  name = "RecordingError";

  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}
