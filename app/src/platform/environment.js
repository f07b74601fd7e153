/** app.config.js checks the backend's address and the study's contact when the app is built. */
export const environment = {
  isDemo: false,
  canRecord: true,
  backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL ?? "",
  studyContact: process.env.EXPO_PUBLIC_STUDY_CONTACT ?? "",
};
