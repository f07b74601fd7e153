const PARTS = {
  en: { morning: "in the morning", afternoon: "in the afternoon", evening: "in the evening" },
  de: { morning: "am Vormittag", afternoon: "am Nachmittag", evening: "am Abend" },
};
const ACTIVITIES = {
  en: { lecture: "in lectures", "self-study": "in self-study", "group-work": "in group work" },
  de: { lecture: "in Vorlesungen", "self-study": "im Selbststudium", "group-work": "bei Gruppenarbeit" },
};

const oneDecimal = (value, language) => value.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** Puts each rule's evidence into words. */
export const TEXTS = {
  en: {
    calmTime: ({ low, high }) =>
      `Try planning demanding work ${PARTS.en[low.part]}. Your stress level then averaged ${Math.round(low.mean)} (${low.minutes} minutes), against ${Math.round(high.mean)} ${PARTS.en[high.part]} (${high.minutes} minutes).`,
    longStretches: ({ days, longest }) =>
      `Try short breaks when you study for a long time. On ${days} days you recorded two hours or more without a pause or a logged break. The longest stretch was ${longest} minutes.`,
    pleasantActivity: ({ low, high }) =>
      `Consider what suits you ${ACTIVITIES.en[high.activity]}, and try it elsewhere too. Your mood there averaged ${oneDecimal(high.mean, "en")} of 5 (${high.entries} entries), against ${oneDecimal(low.mean, "en")} ${ACTIVITIES.en[low.activity]} (${low.entries} entries).`,
  },
  de: {
    calmTime: ({ low, high }) =>
      `Planen Sie Anspruchsvolles versuchsweise ${PARTS.de[low.part]}. Ihr Stresswert lag dann im Mittel bei ${Math.round(low.mean)} (${low.minutes} Minuten), ${PARTS.de[high.part]} bei ${Math.round(high.mean)} (${high.minutes} Minuten).`,
    longStretches: ({ days, longest }) =>
      `Probieren Sie kurze Pausen, wenn Sie lange lernen. An ${days} Tagen haben Sie mindestens zwei Stunden ohne Unterbrechung oder eingetragene Pause aufgezeichnet. Am längsten waren es ${longest} Minuten.`,
    pleasantActivity: ({ low, high }) =>
      `Überlegen Sie, was Ihnen ${ACTIVITIES.de[high.activity]} liegt, und probieren Sie es auch anderswo. Ihre Stimmung lag dort im Mittel bei ${oneDecimal(high.mean, "de")} von 5 (${high.entries} Einträge), ${ACTIVITIES.de[low.activity]} bei ${oneDecimal(low.mean, "de")} (${low.entries} Einträge).`,
  },
};
