import { createContext, useContext } from "react";

export const PromptContext = createContext(null);

/**
 * `confirm({ title, body, confirmLabel, cancelLabel?, destructive? })` resolves to true or false.
 * `notify(text)` shows a passing message.
 */
export const usePrompts = () => useContext(PromptContext);
