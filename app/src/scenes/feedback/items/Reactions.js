import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { offersMeToo } from "@/entities/itemRules";
import { useAction } from "@/hooks/useAction";
import { DeliveryMark } from "./Delivery";

export function FootButton(button) {
  return <Button compact kind="text" style={{ paddingHorizontal: 8 }} {...button} />;
}

function MeToo({ item, role }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const [toggle] = useAction(() => feedback.setMeToo(item.courseId, item.id, !item.meToo), "errors");
  const label = t(item.meTooCount ? "feedback.item.meTooCount" : "feedback.item.meToo", { total: item.meTooCount });

  if (!offersMeToo(role, item)) return item.meTooCount ? <Tag icon="hand-back-right-outline" label={label} /> : null;
  const icon = item.meToo ? "hand-back-right" : "hand-back-right-outline";
  return <FootButton role="switch" aria-checked={item.meToo} icon={icon} label={label} onPress={toggle} />;
}

/** The foot of a card: its replies, "me too" and the delivery. `counted` puts the number of replies on the button. */
export function Reactions({ item, role, onReply, onRead, counted, children }) {
  const { t } = useWording();
  const label =
    counted && item.replyCount
      ? t(item.title ? "feedback.item.commentCount" : "feedback.item.replies", { count: item.replyCount })
      : t(item.title ? "feedback.item.comment" : "feedback.item.reply");
  return (
    <Row wrap gap={0} style={{ columnGap: 4, paddingLeft: onReply ? 4 : 12, paddingRight: 12, paddingBottom: onReply ? 2 : 10 }}>
      {onRead ? <FootButton icon="book-open-outline" label={t("feedback.item.readShort")} onPress={onRead} /> : null}
      {onReply ? <FootButton icon="comment-outline" label={label} onPress={onReply} /> : null}
      {children}
      <MeToo item={item} role={role} />
      {item.mine && item.delivery !== "failed" ? (
        <Row style={{ marginLeft: "auto", paddingVertical: 4 }}>
          <DeliveryMark item={item} />
        </Row>
      ) : null}
    </Row>
  );
}
