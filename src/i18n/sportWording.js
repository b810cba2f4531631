import i18next from 'i18next';
import runnerWording from './en/runnerWording.json';

/** @import { Sport } from '@peakward/training' */

/*
 * A runner reads a variant of English: the same keys, with runnerWording.json in place of the texts
 * that speak of rides and power. So no screen chooses its words by sport. A text about an
 * activity, whose sport may differ from the plan's, uses `useSportTranslation`.
 */
export const LANGUAGE_BY_SPORT = { cycle: 'en', run: 'en-x-run' };
const NAMESPACE = 'translation';

/**
 * The variant holds every text, since i18next would otherwise prefer an overridden key to one of its
 * plural or context forms in the fallback language.
 *
 * @param {object} translation All English texts.
 */
export function addRunnerWording(translation) {
  for (const texts of [translation, runnerWording]) {
    i18next.addResourceBundle(LANGUAGE_BY_SPORT.run, NAMESPACE, texts, true, true);
  }
}

/** @param {Sport} sport Whose words the whole app uses from now on. */
export function setWordingSport(sport) {
  const language = LANGUAGE_BY_SPORT[sport];
  if (i18next.language !== language) i18next.changeLanguage(language);
}
