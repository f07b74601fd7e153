import { AnalysisScreen } from "@/scenes/analysis/AnalysisScreen";
import { SessionDetailScreen } from "@/scenes/analysis/SessionDetailScreen";
import { DevicesScreen } from "@/scenes/devices/DevicesScreen";
import { FeedbackScreen } from "@/scenes/feedback/FeedbackScreen";
import { PassageScreen } from "@/scenes/feedback/reader/PassageScreen";
import { ReaderScreen } from "@/scenes/feedback/reader/ReaderScreen";
import { ComposeScreen } from "@/scenes/feedback/compose/ComposeScreen";
import { ManageCourseScreen } from "@/scenes/feedback/manage/ManageCourseScreen";
import { OpenQuestionsScreen } from "@/scenes/feedback/manage/OpenQuestionsScreen";
import { ReviewScreen } from "@/scenes/feedback/roster/ReviewScreen";
import { RosterScreen } from "@/scenes/feedback/roster/RosterScreen";
import { LiveScreen } from "@/scenes/live/LiveScreen";
import { MoodEntryScreen } from "@/scenes/mood/MoodEntryScreen";
import { ConsentScreen } from "@/scenes/onboarding/ConsentScreen";
import { SettingsScreen } from "@/scenes/settings/SettingsScreen";

export const TABS = [
  { name: "Live", component: LiveScreen, icon: "pulse", needsRing: true },
  { name: "Analysis", component: AnalysisScreen, icon: "chart-box-outline", needsRing: true },
  { name: "Feedback", component: FeedbackScreen, icon: "forum-outline" },
  { name: "Devices", component: DevicesScreen, icon: "ring", needsRing: true },
  { name: "Settings", component: SettingsScreen, icon: "cog-outline" },
];

export const STACK_SCREENS = {
  Compose: ComposeScreen,
  ManageCourse: ManageCourseScreen,
  OpenQuestions: OpenQuestionsScreen,
  Review: ReviewScreen,
  Roster: RosterScreen,
  Consent: ConsentScreen,
  MoodEntry: MoodEntryScreen,
  Passage: PassageScreen,
  Reader: ReaderScreen,
  SessionDetail: SessionDetailScreen,
};
