/** app.config.js checks the backend's address when the app is built. */
export const environment = { isDemo: false, canRecord: true, backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL ?? "" };
