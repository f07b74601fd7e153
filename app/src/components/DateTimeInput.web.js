import dayjs from "dayjs";
import { useState } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { useInputStyle } from "./Field";

const PATTERNS = { date: "YYYY-MM-DD", time: "HH:mm" };

export function DateTimeInput({ label, mode, value, min, max, onChange, children }) {
  const style = { ...useInputStyle(), boxSizing: "border-box", width: "100%", colorScheme: useTheme().dark ? "dark" : "light" };
  // A half-typed date stays in the field without becoming the value.
  const [typed, setTyped] = useState(null);
  const [usesKeys, setUsesKeys] = useState(false);
  const part = (ms, name = mode) => dayjs(ms).format(PATTERNS[name]);
  const limit = (ms) => (ms === undefined || mode === "time" ? undefined : part(ms));

  function change({ target }) {
    const complete = target.value !== "" && target.validity.valid;
    setTyped(complete ? null : target.value);
    if (!complete) return;
    const parts = { date: part(value, "date"), time: part(value, "time"), [mode]: target.value };
    onChange(dayjs(`${parts.date}T${parts.time}`).valueOf());
  }

  function leave() {
    setTyped(null);
    setUsesKeys(false);
  }

  // Over `children` the field is invisible and opens the calendar, until someone types in it.
  const cover = children && {
    onClick: ({ target }) => target.showPicker?.(),
    onKeyUp: () => setUsesKeys(true),
    style: { ...style, position: "absolute", inset: 0, cursor: "pointer", opacity: usesKeys ? 1 : 0 },
  };
  const input = (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? part(value)}
      min={limit(min ?? "2000-01-01")}
      max={limit(max ?? "2999-12-31")}
      onChange={change}
      onBlur={leave}
      style={style}
      {...cover}
    />
  );
  if (!children) return input;
  return (
    <View style={{ minHeight: style.minHeight, justifyContent: "center" }}>
      {children}
      {input}
    </View>
  );
}
