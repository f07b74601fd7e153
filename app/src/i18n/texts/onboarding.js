export default {
  en: {
    progress: "Step %{step} of %{total}",
    questions: {
      language: "Which language would you like?",
      theme: "How should the app look?",
      consent: "Would you like to take part in the study?",
      bluetooth: "May the app use Bluetooth?",
    },
    welcome: "Welcome. This app helps a study find out how emotions affect learning, and connects you with your courses.",
    bluetoothWhy: "Your ring sends its readings over Bluetooth. The app connects only to the ring that you choose.",
    bluetoothLocation: "Android 11 and older also ask for your location before they allow a scan. The app never reads it.",
    allowBluetooth: "Allow Bluetooth",
    later: "Not now",
    skipStudy: "Continue without taking part",
  },
  de: {
    progress: "Schritt %{step} von %{total}",
    questions: {
      language: "Welche Sprache möchten Sie nutzen?",
      theme: "Wie soll die App aussehen?",
      consent: "Möchten Sie an der Studie teilnehmen?",
      bluetooth: "Darf die App Bluetooth nutzen?",
    },
    welcome: "Willkommen. Mit dieser App untersucht eine Studie, wie Gefühle das Lernen beeinflussen. Sie verbindet Sie auch mit Ihren Kursen.",
    bluetoothWhy: "Ihr Ring sendet seine Messwerte über Bluetooth. Die App verbindet sich nur mit dem Ring, den Sie auswählen.",
    bluetoothLocation: "Android 11 und älter fragen vor einer Suche auch nach dem Standort. Die App liest ihn nie.",
    allowBluetooth: "Bluetooth erlauben",
    later: "Jetzt nicht",
    skipStudy: "Ohne Teilnahme fortfahren",
  },
};
