import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Fill, Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useMoment } from "@/scenes/feedback/parts/useMoment";

export function CourseCard({ course, onPress }) {
  const { t, format } = useWording();
  const moment = useMoment();
  const { title, member, role, teacherNames, studentCount, unreadCount, pendingCount, failedCount, nextDue } = course;
  const people = role === "teacher" ? t("courses.students", { count: studentCount }) : teacherNames.join(", ");
  const tags = [
    { name: "unread", total: member ? unreadCount : 0, tone: "info", icon: "circle-medium" },
    { name: "pending", total: pendingCount, tone: "warning", icon: "clock-outline" },
    { name: "failed", total: failedCount, tone: "error", icon: "alert-circle-outline" },
  ].filter(({ total }) => total > 0);

  return (
    <Card onPress={onPress}>
      <Row>
        <Fill gap={2}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary">{member ? people : t("courses.former")}</Text>
        </Fill>
        <Icon name="chevron-right" />
      </Row>
      {member && nextDue ? (
        <Row>
          <Icon name="calendar-clock" />
          <Fill>
            <Text variant="label" numberOfLines={2}>
              {nextDue.title}
            </Text>
            <Text variant="secondary">{t("feedback.tags.due", { when: moment(nextDue.dueAt) })}</Text>
          </Fill>
        </Row>
      ) : null}
      {tags.length ? (
        <Row wrap gap={6}>
          {tags.map(({ name, total, ...tag }) => (
            <Tag key={name} label={t(`courses.${name}`, { total: format.number(total) })} {...tag} />
          ))}
        </Row>
      ) : null}
    </Card>
  );
}
