/** An `onKeyPress` that calls `send` on Ctrl+Enter or Cmd+Enter. Enter alone starts a new line. */
export const onSendKeys = (send) => (event) => {
  const { key, ctrlKey, metaKey } = event.nativeEvent;
  if (key !== "Enter" || !(ctrlKey || metaKey)) return;
  event.preventDefault();
  send();
};
