// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import coach from './en/coach.json';
import coachFeed from './en/coachFeed.json';
import common from './en/common.json';
import course from './en/course.json';
import errors from './en/errors.json';
import games from './en/games.json';
import groupRide from './en/groupRide.json';
import indoor from './en/indoor.json';
import outdoor from './en/outdoor.json';
import plan from './en/plan.json';
import races from './en/races.json';
import recovery from './en/recovery.json';
import replan from './en/replan.json';
import rides from './en/rides.json';
import running from './en/running.json';
import settings from './en/settings.json';
import setup from './en/setup.json';
import subscription from './en/subscription.json';
import { addRunnerWording } from './sportWording';

const translation = {
  coach,
  common,
  errors,
  ...account,
  ...coachFeed,
  ...course,
  ...games,
  ...groupRide,
  ...indoor,
  ...outdoor,
  ...plan,
  ...races,
  ...recovery,
  ...replan,
  ...rides,
  ...running,
  ...settings,
  ...setup,
  ...subscription,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the rider.
  interpolation: { escapeValue: false },
});
addRunnerWording(translation);

/** Translates a key outside React components. */
export const { t } = i18next;
