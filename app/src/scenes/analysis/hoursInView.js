const DAYTIME = { from: 8, to: 18 };

/** The part of a day that its chart shows: the daytime, and every hour with something in it. */
export function hoursInView({ hours, moods, peaks }) {
  const instants = [...moods.map(({ ts }) => ts), ...peaks];
  const shown = hours.filter(({ from, to, meanEda }) => {
    const hour = new Date(from).getHours();
    return (hour >= DAYTIME.from && hour < DAYTIME.to) || meanEda !== null || instants.some((ts) => ts >= from && ts < to);
  });
  return { from: shown[0].from, to: shown.at(-1).to };
}
