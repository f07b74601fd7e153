// Works the rendered app as its user would. Controls are found by the key of their English text, or by a pattern.
import { setTimeout as pause } from "node:timers/promises";
import { act, configure, fireEvent, screen, waitFor } from "@testing-library/react-native/pure";
import { Alert, Platform, StyleSheet } from "react-native";
import STYLE_NAMES from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";
import { wordingFor } from "@/i18n/wording";

// The ring, the database and the server change the screen whenever they like.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
const PATIENCE_MS = 30_000;
configure({ asyncUtilTimeout: PATIENCE_MS });

export const { t } = wordingFor("en");
/** The names of the screens that were rendered. */
export const visited = new Set();

const LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const laidOut = new WeakSet();
const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});

const nameOf = (key) => (typeof key === "string" ? t(key) : key);
const startingWith = (key) => (typeof key === "string" ? new RegExp(`^${t(key).replace(/[^\w ]/g, "\\$&")}`) : key);
const isNative = (node) => typeof node.type === "string";

// A screen that is sliding in or out doesn't.
const takesTouches = (node) => !node || (node.props.pointerEvents !== "none" && takesTouches(node.parent));
const textsIn = (node) => node.children.flatMap((child) => (typeof child === "string" ? child || [] : isNative(child) ? [] : textsIn(child)));

/** Faults that a browser forgives and a phone doesn't. `visibility` is React Navigation's. */
function faultsOf(node) {
  const faults = Object.keys(StyleSheet.flatten(node.props.style) ?? {})
    .filter((name) => !(name in STYLE_NAMES) && name !== "visibility" && !node.type.startsWith("RNSVG"))
    .map((name) => `${node.type} has the style ${name}`);
  if (!/Text|RNSVG/.test(node.type) && textsIn(node).length) faults.push(`"${textsIn(node)}" stands outside a Text`);
  if (/^[a-z]/.test(node.type)) faults.push(`<${node.type}> is HTML`);
  return faults;
}

/** Lays out what is new, since charts and long lists wait for that, and checks everything that is rendered. */
function lookOver() {
  const nodes = screen.UNSAFE_root.findAll(() => true);
  const natives = nodes.filter(isNative);
  nodes.forEach(({ props }) => props.navigation && props.route && visited.add(props.route.name));
  expect(natives.flatMap(faultsOf)).toEqual([]);
  const sideBySide = natives.filter((node) => node.type === "Modal" && node.findAllByType("Modal").length === 1);
  if (Platform.OS === "ios") expect(sideBySide.length).toBeLessThan(2);

  const fresh = natives.filter((node) => node.props.onLayout && !laidOut.has(node.props.onLayout));
  for (const { props } of fresh) laidOut.add(props.onLayout);
  const handlers = fresh.map((node) => node.props.onLayout);
  act(() => handlers.forEach((onLayout) => onLayout({ persist() {}, nativeEvent: { layout: LAYOUT } })));
}

/** Resolves to the last match of `query`, which lies on the screen in front. */
async function find(wanted, query) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await pause(100)) {
    lookOver();
    const found = query().at(-1);
    if (found) return found;
  }
  throw new Error(`${wanted} is not among: ${screen.queryAllByText(/./).flatMap(textsIn).join(" | ")}`);
}

export const see = (key) => find(key, () => screen.queryAllByText(nameOf(key)));
export const labelled = (key) => find(key, () => screen.queryAllByLabelText(nameOf(key)));
export const type = async (key, text) => fireEvent.changeText(await labelled(key), text);

export async function press(key, role = "button") {
  const named = (name) => screen.queryAllByRole(role, { name, disabled: false, busy: false }).filter(takesTouches);
  fireEvent.press(await find(key, () => [...named(startingWith(key)), ...named(nameOf(key))]));
}

export const openTab = (name) => press(`common.tabs.${name}`, "tab");
export const goBack = () => press("common.back");

/** Answers a question: in the system's alert on iOS, in a dialog on Android. */
export async function answer(key) {
  if (Platform.OS !== "ios") {
    await find("A dialog", () => screen.UNSAFE_queryAllByType("Modal"));
    return press(key);
  }
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [, , buttons] = alert.mock.lastCall;
  alert.mockClear();
  return act(async () => buttons.find(({ text }) => text === t(key)).onPress());
}
