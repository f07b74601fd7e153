import { once } from "node:events";
import { request } from "node:http";
import { text } from "node:stream/consumers";

const { SharedObject } = globalThis.expo;
const replies = new WeakMap();

class NativeResponse extends SharedObject {
  get status() {
    return replies.get(this).statusCode;
  }
  get _rawHeaders() {
    return Object.entries(replies.get(this).headers);
  }
  text() {
    return text(replies.get(this));
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }
  async start(url, { method, headers }, body) {
    this.call = request(url, { method, agent: false, headers: { ...Object.fromEntries(headers), "Content-Length": body?.length ?? 0 } });
    const [reply] = await once(this.call.end(body), "response");
    replies.set(this.response, reply);
  }
  cancel() {
    this.call.destroy();
  }
}

/** The native half of Expo's `fetch`, which replaces React Native's on a phone. It follows no redirect. */
export const nativeFetch = { NativeRequest, NativeResponse };
