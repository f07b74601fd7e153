export default {
  de: {
    title: "Empfehlungen",
    hint: "Aus Ihren synchronisierten Daten",
    period: "Grundlage: %{from} bis %{to}",
    none: "Noch keine Empfehlungen",
    noneText: "Zeichnen Sie an mehreren Tagen auf, tragen Sie Ihre Stimmung ein und synchronisieren Sie mit einer Studie.",
    offline: "Sie sind offline. Sie sehen den zuletzt geladenen Stand.",
    disclaimer: "Hinweise zum Lernen aus Ihren eigenen Daten. Sie sind keine Diagnose und kein medizinischer Rat.",
  },
  en: {
    title: "Recommendations",
    hint: "From your synced data",
    period: "Based on %{from} to %{to}",
    none: "No recommendations yet",
    noneText: "Record on several days, log your mood and sync with a study.",
    offline: "You are offline. This is what was last loaded.",
    disclaimer: "Study tips from your own data. They are not a diagnosis or medical advice.",
  },
};
