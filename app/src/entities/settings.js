export const LANGUAGES = ["de", "en"];
export const THEMES = ["light", "dark", "dynamic"];

/** Raise this when the consent text changes in substance: everyone is then asked again. */
export const CONSENT_VERSION = 1;

export const DEFAULT_SETTINGS = {
  /** null follows the phone until the user has chosen. */
  language: null,
  theme: "dynamic",
  onboardedAt: null,
  consentAt: null,
  consentVersion: null,
  samplingRateHz: 5,
  autoReconnect: true,
  /** The account that the study code and the sync switch were set for. */
  syncAccountId: null,
  studyCode: null,
  syncEnabled: false,
  syncEda: true,
  syncMood: true,
  syncContext: false,
  wifiOnly: true,
};

export const hasConsent = (settings) => settings.consentAt !== null && settings.consentVersion === CONSENT_VERSION;
