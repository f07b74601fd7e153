import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { HeaderAction } from "@/components/Header";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback, useOffline, useWatching } from "@/hooks/useFeedback";
import { useKeyboardOpen } from "@/platform/keyboard";
import { CourseGate } from "@/scenes/feedback/courses/CourseGate";
import { CommentComposer } from "@/scenes/feedback/items/CommentComposer";
import { ItemCard } from "@/scenes/feedback/items/ItemCard";
import { CardList } from "./CardList";
import { CourseMenu } from "./CourseMenu";
import { ListRow, OnlyRow } from "./ListRow";
import { ThreadBar } from "./ThreadBar";
import { ThreadList } from "./ThreadList";
import { UnsentList } from "./UnsentList";

const renderPinned = ({ item }) => (
  <ListRow>
    <ItemCard preview item={item} />
  </ListRow>
);

function EmptyThread({ course: { role, joinCode } }) {
  const { t } = useWording();
  const text = [t(`courses.thread.emptyText.${role}`), joinCode && t("courses.thread.joinWith", { code: joinCode })];
  return <EmptyState icon="forum-outline" title={t("courses.thread.empty")} text={text.filter(Boolean).join("\n")} />;
}

function Thread({ course }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const list = useRef(null);
  const [filter, setFilter] = useState("all");
  const pinned = useFeedback("pinned", [course.id]).data ?? [];
  const typing = useKeyboardOpen();
  const offline = useOffline();
  useWatching(course.id);

  const showAll = () => setFilter("all");
  const showUnsent = () => setFilter("unsent");
  const hasFailed = course.failedCount > 0 && filter !== "unsent";
  const noMatch = (
    <EmptyState
      icon="filter-outline"
      title={t("courses.thread.emptyFilter")}
      action={{ kind: "outlined", label: t("courses.thread.showAll"), onPress: showAll }}
    />
  );

  function body() {
    if (filter === "unsent") return <UnsentList course={course} onShowThread={showAll} />;
    if (filter === "pinned") return pinned.length ? <CardList data={pinned} renderItem={renderPinned} /> : <OnlyRow>{noMatch}</OnlyRow>;
    if (filter === "all") return <ThreadList key={filter} ref={list} course={course} empty={<EmptyThread course={course} />} />;
    return <ThreadList key={filter} ref={list} course={course} kind={filter} empty={noMatch} />;
  }

  return (
    <Screen
      scroll={false}
      title={course.title}
      actions={
        <>
          <HeaderAction
            iconOnly
            icon="magnify"
            label={t("courses.search.open")}
            onPress={() => navigation.navigate("CourseSearch", { courseId: course.id })}
          />
          <CourseMenu course={course} onShowUnsent={showUnsent} />
        </>
      }
      footer={(filter === "all" || filter === "comment") && <CommentComposer courseId={course.id} onSent={() => list.current?.toNewest()} />}
    >
      {typing ? null : (
        <ThreadBar course={course} pinned={pinned} hasUnsent={course.pendingCount + course.failedCount > 0} filter={filter} onFilter={setFilter} />
      )}
      {offline || hasFailed ? (
        <ListRow>
          <OfflineNotice />
          {hasFailed ? (
            <Button
              compact
              tone="errorContainer"
              icon="alert-circle-outline"
              label={t("courses.unsent.failed", { count: course.failedCount })}
              onPress={showUnsent}
              style={{ alignSelf: "stretch" }}
            />
          ) : null}
        </ListRow>
      ) : null}
      {body()}
    </Screen>
  );
}

function FormerCourse({ course }) {
  const { t } = useWording();
  return (
    <Screen scroll={false} title={course.title}>
      <ListRow first>
        <Notice text={t("courses.former")} />
      </ListRow>
      <UnsentList course={course} />
    </Screen>
  );
}

export function CourseThreadScreen({ route }) {
  return (
    <CourseGate courseId={route.params.courseId}>
      {(course) => (course.member ? <Thread course={course} /> : <FormerCourse course={course} />)}
    </CourseGate>
  );
}
