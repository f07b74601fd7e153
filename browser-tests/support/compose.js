/** In Compose, picks a file. `file` is a path or `{ name, buffer }`. */
export async function importFile(app, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.button("compose.import.file").click()]);
  await chooser.setFiles(typeof file === "string" ? file : { mimeType: "application/octet-stream", ...file });
}
