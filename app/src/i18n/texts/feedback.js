export default {
  en: { signInNeeded: "Sign-in is required", signInWhy: "Sign in to see your courses, hand in work and ask questions." },
  de: { signInNeeded: "Anmeldung erforderlich", signInWhy: "Melden Sie sich an, um Ihre Kurse zu sehen, Aufgaben abzugeben und Fragen zu stellen." },
};
