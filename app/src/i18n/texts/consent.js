// A change of substance here needs a new CONSENT_VERSION in entities/settings.js.
export default {
  en: {
    title: "Consent",
    sections: {
      purpose: {
        title: "What the study is for",
        text: "It looks at how emotions affect learning. Taking part is voluntary and has no effect on your grades. Feedback works without it.",
      },
      recorded: {
        title: "What is recorded",
        text: "While you record: your skin conductance, its time and time zone, and a stress level calculated from it. When you log a mood: how you feel, your activity, the kind of place and your note. This is health data. It is not a diagnosis.",
      },
      stored: {
        title: "Where it stays",
        text: "On this phone, outside its cloud backup. Only if you switch sync on does the content that you select go to the study's server. Researchers get it under a pseudonym. Teachers never see it, nor whether you take part.",
      },
      ring: {
        title: "The ring's own memory",
        text: "While the ring measures, it also saves readings in its own memory, even between recordings. The app neither reads nor erases that memory. “Disconnect” and “Forget” under Devices stop a connected ring from measuring.",
      },
      withdraw: {
        title: "How to withdraw",
        text: "At any time and without giving a reason, under Settings. There you can also export your data, delete it from this phone and have it deleted from the server.",
      },
      contact: { title: "Whom to ask", text: "Your study team answers any questions." },
    },
    agree: "I agree and take part",
    given: "You agreed on %{date}.",
    withdraw: "Withdraw consent",
    withdrawTitle: "Withdraw your consent?",
    withdrawBody:
      "Recording and sync stop, and the ring is disconnected. Your data stays on the phone and the server until you delete it under Settings.",
    neededTitle: "Your consent comes first",
    neededText: "The app records skin conductance and mood only once you have agreed to take part.",
    read: "Read the consent text",
  },
  de: {
    title: "Einwilligung",
    sections: {
      purpose: {
        title: "Wozu die Studie dient",
        text: "Sie untersucht, wie Gefühle das Lernen beeinflussen. Die Teilnahme ist freiwillig und wirkt sich nicht auf Ihre Noten aus. Feedback können Sie auch ohne sie nutzen.",
      },
      recorded: {
        title: "Was aufgezeichnet wird",
        text: "Während einer Aufzeichnung: Ihre Hautleitfähigkeit mit Uhrzeit und Zeitzone und ein daraus berechneter Stresswert. Bei einem Stimmungseintrag: Ihr Befinden, Ihre Tätigkeit, die Art des Ortes und Ihre Notiz. Das sind Gesundheitsdaten, aber keine Diagnose.",
      },
      stored: {
        title: "Wo die Daten bleiben",
        text: "Auf diesem Telefon, außerhalb seiner Cloud-Sicherung. Nur wenn Sie die Synchronisierung einschalten, gehen die gewählten Inhalte an den Server der Studie. Forschende erhalten sie unter einem Pseudonym. Lehrende sehen weder die Daten noch, ob Sie teilnehmen.",
      },
      ring: {
        title: "Der Speicher des Rings",
        text: "Solange der Ring misst, legt er Messwerte auch in seinem eigenen Speicher ab, selbst zwischen Aufzeichnungen. Die App liest und löscht diesen Speicher nicht. „Trennen“ und „Entfernen“ unter „Geräte“ beenden die Messung eines verbundenen Rings.",
      },
      withdraw: {
        title: "Wie Sie widerrufen",
        text: "Jederzeit und ohne Begründung unter „Einstellungen“. Dort können Sie Ihre Daten auch exportieren, vom Telefon löschen und auf dem Server löschen lassen.",
      },
      contact: { title: "Wen Sie fragen können", text: "Fragen beantwortet Ihr Studienteam." },
    },
    agree: "Ich willige ein und nehme teil",
    given: "Sie haben am %{date} eingewilligt.",
    withdraw: "Einwilligung widerrufen",
    withdrawTitle: "Einwilligung widerrufen?",
    withdrawBody:
      "Aufzeichnung und Synchronisierung enden, und der Ring wird getrennt. Ihre Daten bleiben auf dem Telefon und dem Server, bis Sie sie unter „Einstellungen“ löschen.",
    neededTitle: "Zuerst Ihre Einwilligung",
    neededText: "Die App erfasst Hautleitfähigkeit und Stimmung erst, wenn Sie der Teilnahme zugestimmt haben.",
    read: "Einwilligungstext lesen",
  },
};
