import { useState } from "react";
import { useWording } from "@/context/AppearanceContext";
import { Button, IconButton } from "./Button";
import { LinkRow, RowGroup } from "./Rows";
import { Sheet } from "./Sheet";

/** A list of actions in a dialog. `entries` are `{ icon, title, description?, tone?, onPress }`; falsy ones are left out. */
export function MenuSheet({ title, entries, onClose }) {
  const { t } = useWording();
  const closeThen = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {entries.filter(Boolean).map(({ onPress, ...row }) => (
          <LinkRow key={row.title} trailing={null} {...row} onPress={closeThen(onPress)} />
        ))}
      </RowGroup>
      <Button kind="text" label={t("common.close")} onPress={onClose} />
    </Sheet>
  );
}

/** An icon that opens a MenuSheet. Without entries it is nothing. */
export function Menu({ title, label = title, icon = "dots-vertical", entries, ...button }) {
  const [open, setOpen] = useState(false);
  if (!entries.some(Boolean)) return null;
  return (
    <>
      <IconButton label={label} icon={icon} aria-haspopup="dialog" onPress={() => setOpen(true)} {...button} />
      {open && <MenuSheet title={title} entries={entries} onClose={() => setOpen(false)} />}
    </>
  );
}
