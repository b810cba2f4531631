// The simulated GPS and voice, shared between the dev panel and the app as in previewState.js.

const CONDITIONS_KEY = 'preview:outdoorConditions';
const SPOKEN_TEXTS_KEY = 'preview:spokenTexts';
const MAX_SPOKEN_TEXT_COUNT = 50;

const DEFAULT_CONDITIONS = { access: 'granted', reception: 'good', speedKmh: 11 };

/** @returns {typeof DEFAULT_CONDITIONS} */
export const getOutdoorConditions = () => ({
  ...DEFAULT_CONDITIONS,
  ...JSON.parse(localStorage.getItem(CONDITIONS_KEY)),
});

/** @param {Partial<typeof DEFAULT_CONDITIONS>} changes */
export const setOutdoorConditions = (changes) =>
  localStorage.setItem(CONDITIONS_KEY, JSON.stringify({ ...getOutdoorConditions(), ...changes }));

/** @returns {string[]} Newest first. */
export const listSpokenTexts = () => JSON.parse(localStorage.getItem(SPOKEN_TEXTS_KEY)) ?? [];

/** @param {string} text */
export const addSpokenText = (text) =>
  localStorage.setItem(
    SPOKEN_TEXTS_KEY,
    JSON.stringify([text, ...listSpokenTexts()].slice(0, MAX_SPOKEN_TEXT_COUNT)),
  );
