import { AccountScreen } from "@/scenes/account/AccountScreen";
import { AnalysisScreen } from "@/scenes/analysis/AnalysisScreen";
import { SessionDetailScreen } from "@/scenes/analysis/SessionDetailScreen";
import { DevicesScreen } from "@/scenes/devices/DevicesScreen";
import { ExportScreen } from "@/scenes/export/ExportScreen";
import { FeedbackScreen } from "@/scenes/feedback/FeedbackScreen";
import { ItemScreen } from "@/scenes/feedback/items/ItemScreen";
import { PassageScreen } from "@/scenes/feedback/reader/PassageScreen";
import { ReaderScreen } from "@/scenes/feedback/reader/ReaderScreen";
import { ComposeScreen } from "@/scenes/feedback/compose/ComposeScreen";
import { CourseThreadScreen } from "@/scenes/feedback/thread/CourseThreadScreen";
import { ManageCourseScreen } from "@/scenes/feedback/manage/ManageCourseScreen";
import { OpenQuestionsScreen } from "@/scenes/feedback/manage/OpenQuestionsScreen";
import { ReviewScreen } from "@/scenes/feedback/roster/ReviewScreen";
import { RosterScreen } from "@/scenes/feedback/roster/RosterScreen";
import { SearchScreen } from "@/scenes/feedback/thread/SearchScreen";
import { LiveScreen } from "@/scenes/live/LiveScreen";
import { MoodEntryScreen } from "@/scenes/mood/MoodEntryScreen";
import { ConsentScreen } from "@/scenes/onboarding/ConsentScreen";
import { RecommendationsScreen } from "@/scenes/recommendations/RecommendationsScreen";
import { SettingsScreen } from "@/scenes/settings/SettingsScreen";
import { DeleteServerDataScreen } from "@/scenes/study/DeleteServerDataScreen";
import { StudyScreen } from "@/scenes/study/StudyScreen";

export const TABS = [
  { name: "Live", component: LiveScreen, icon: "pulse", needsRing: true },
  { name: "Analysis", component: AnalysisScreen, icon: "chart-box-outline", needsRing: true },
  { name: "Feedback", component: FeedbackScreen, icon: "forum-outline" },
  { name: "Devices", component: DevicesScreen, icon: "circle-double", needsRing: true },
  { name: "Settings", component: SettingsScreen, icon: "cog-outline" },
];

export const STACK_SCREENS = {
  Account: AccountScreen,
  Compose: ComposeScreen,
  ManageCourse: ManageCourseScreen,
  OpenQuestions: OpenQuestionsScreen,
  Review: ReviewScreen,
  Roster: RosterScreen,
  Consent: ConsentScreen,
  CourseSearch: SearchScreen,
  CourseThread: CourseThreadScreen,
  Export: ExportScreen,
  Item: ItemScreen,
  MoodEntry: MoodEntryScreen,
  Passage: PassageScreen,
  Reader: ReaderScreen,
  Recommendations: RecommendationsScreen,
  SessionDetail: SessionDetailScreen,
  Study: StudyScreen,
  DeleteServerData: DeleteServerDataScreen,
};
