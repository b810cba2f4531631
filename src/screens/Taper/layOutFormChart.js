import { isActiveSession } from '@peakward/training';

/** Positions in points from the chart's top. */
export const FORM_CHART = { height: 224, formTop: 26, formBottom: 134, baseline: 202 };

const AXIS_WIDTH = 28;
const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;
const TICK_STEP = 10;

/**
 * @param {{ days: { date: string, form: number, tss: number, sessions: object[] }[], formBand: { min: number, max: number } }} taper
 * @param {number} width
 * @returns {{ points: object[], band: { y: number, height: number }, ticks: object[], columnWidth: number }}
 */
export function layOutFormChart({ days, formBand }, width) {
  const forms = days.map((day) => day.form);
  const lowestForm = Math.min(-TICK_STEP, Math.floor(Math.min(...forms) / TICK_STEP) * TICK_STEP);
  const highestForm = Math.max(formBand.max, ...forms);
  const toY = (form) =>
    FORM_CHART.formTop +
    ((highestForm - form) / (highestForm - lowestForm)) *
      (FORM_CHART.formBottom - FORM_CHART.formTop);

  // The event's own load would flatten every other bar, so a flag stands in for it.
  const maxTss = Math.max(1, ...days.slice(0, -1).map((day) => day.tss));
  const columnWidth = (width - AXIS_WIDTH) / days.length;

  return {
    columnWidth,
    band: { y: toY(formBand.max), height: toY(formBand.min) - toY(formBand.max) },
    ticks: [formBand.max, formBand.min, lowestForm].map((form) => ({ form, y: toY(form) })),
    points: days.map((day, index) => ({
      day,
      kind: day.sessions.find(isActiveSession)?.kind ?? 'endurance',
      x: (index + 0.5) * columnWidth,
      formY: toY(day.form),
      barHeight: Math.max(MIN_BAR_HEIGHT, (day.tss / maxTss) * MAX_BAR_HEIGHT),
    })),
  };
}
