export default {
  en: {
    eda: { unit: "µS", legend: "Skin conductance", range: "Between %{low} and %{high} µS." },
    stress: { unit: "Stress, 0–100", legend: "Stress level", range: "Between %{low} and %{high} out of 100." },
    peak: "Stress peak",
    mood: "Mood entry",
    moodAxis: "Mood, 1–5",
    peaks: { one: "1 stress peak", other: "%{count} stress peaks" },
    moods: { one: "1 mood entry", other: "%{count} mood entries" },
    noValues: "No values.",
    disclaimer: "Skin conductance also rises with joy, movement and warmth. Patterns here are neither causes nor medical advice.",
  },
  de: {
    eda: { unit: "µS", legend: "Hautleitfähigkeit", range: "Zwischen %{low} und %{high} µS." },
    stress: { unit: "Stress, 0–100", legend: "Stresswert", range: "Zwischen %{low} und %{high} von 100." },
    peak: "Stressspitze",
    mood: "Stimmungseintrag",
    moodAxis: "Stimmung, 1–5",
    peaks: { one: "1 Stressspitze", other: "%{count} Stressspitzen" },
    moods: { one: "1 Stimmungseintrag", other: "%{count} Stimmungseinträge" },
    noValues: "Keine Werte.",
    disclaimer: "Die Hautleitfähigkeit steigt auch bei Freude, Bewegung und Wärme. Muster sind weder Ursachen noch medizinischer Rat.",
  },
};
