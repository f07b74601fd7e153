import { FeedbackScreen } from "@/scenes/feedback/FeedbackScreen";
import { ConsentScreen } from "@/scenes/onboarding/ConsentScreen";
import { SettingsScreen } from "@/scenes/settings/SettingsScreen";

export const TABS = [
  { name: "Feedback", component: FeedbackScreen, icon: "forum-outline" },
  { name: "Settings", component: SettingsScreen, icon: "cog-outline" },
];

export const STACK_SCREENS = {
  Consent: ConsentScreen,
};
