/** The colour role and the default icon of each tone that a Notice or Tag can take. */
export const TONES = {
  info: { fill: "secondaryContainer", icon: "information-outline" },
  warning: { fill: "warning", icon: "alert-outline" },
  error: { fill: "errorContainer", icon: "alert-circle-outline" },
  success: { fill: "success", icon: "check-circle-outline" },
  neutral: { fill: "surfaceVariant", icon: "information-outline" },
  accent: { fill: "tertiaryContainer", icon: "star-outline" },
};
