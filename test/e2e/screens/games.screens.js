import { saveRide } from '../flows.js';
import {
  finishSecretStage,
  pinCity,
  rideUntilQuestion,
  rideUntilText,
  startTrainerRide,
  tapAnswer,
} from '../gameFlows.js';
import { defineTour, scrollDown } from './capture.js';
import { captureQueryStates } from './queryStates.js';
import { switchToImperial } from './units.js';

async function captureBothWays(phone, capture, name) {
  await capture(name);
  await phone.rotate();
  await capture(`${name}-landscape`);
  await phone.rotate();
}

defineTour('games Secret Stage', async (phone, capture) => {
  await phone.launchAs('free');
  await phone.tap(/^Ride indoors/);
  await capture('games-setup');
  await phone.choose('Secret Stage');
  await capture('games-setup-secret');
  await startTrainerRide(phone);
  await capture('games-secret-start');
  await phone.skipRideTime(840);
  await captureBothWays(phone, capture, 'games-secret-clue');
  await phone.skipRideTime(620);
  await capture('games-secret-effort');
  await phone.tap('Pause');
  await capture('games-secret-paused');
  await phone.tap('Finish');
  await capture('games-secret-finish');
  await phone.tap('Keep riding');
  await finishSecretStage(phone);
  await capture('games-guess');
  await phone.goBack();
  await capture('games-summary-unguessed');
  await phone.setOffline(true);
  await phone.launch();
  await capture('games-today-unguessed');
  await phone.tap('Make your guess');
  await capture('games-guess-offline');
  await phone.tap('Find a city');
  await capture('games-cities');
  await phone.fill('City or country', 'Atlantis');
  await capture('games-cities-empty');
  await phone.goBack();
  await pinCity(phone, 'Grenoble');
  await phone.tap(/^Move the pin .* east$/);
  await capture('games-guess-pin');
  await phone.tap('Lock in my guess');
  await capture('games-reveal');
  await scrollDown(phone, 450);
  await capture('games-reveal-map');
  await scrollDown(phone, 4000);
  await capture('games-reveal-end');
  await phone.tap('Continue');
  await phone.tap(/^Ridden today/i);
  await capture('games-activity');
  await phone.setOffline(false);
  await phone.waitUntilSynced();
  await phone.tap(/map$/);
  // The screen loads its run only if a sync drops the run and its ride from the cache.
  await phone.page.route('**/v1/rider', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), activities: [], gameRuns: [] };
    await route.fulfill({ response, json });
  });
  await captureQueryStates(phone, capture, {
    name: 'games-secret',
    url: '**/v1/game-runs/*',
    async open() {
      await phone.setOffline(true);
      await phone.setOffline(false);
    },
  });
});

defineTour('games Explore', async (phone, capture) => {
  await phone.launchAs('free');
  await phone.tap(/^Ride indoors/);
  await phone.choose('Explore');
  await capture('games-setup-explore');
  await phone.tap('Change route');
  await capture('games-routes');
  await phone.page.getByRole('radio', { name: /About/ }).first().click();
  await startTrainerRide(phone);
  await rideUntilQuestion(phone);
  await captureBothWays(phone, capture, 'games-explore-question');
  await tapAnswer(phone, 1);
  await capture('games-explore-answer');
  await phone.tap('Back to the road');
  await phone.tap('Read the last landmark again');
  await captureBothWays(phone, capture, 'games-explore-fact');
  await rideUntilQuestion(phone);
  await rideUntilText(phone, / points$/);
  await phone.choose('Gradient');
  await captureBothWays(phone, capture, 'games-explore-road');
  await phone.tap('Show the map');
  await capture('games-explore-map');
  await phone.tap('Pause');
  await phone.tap('Finish');
  await capture('games-explore-finish');
  await phone.tap('Save ride');
  await capture('games-summary-explore');
});

defineTour('games without sensors, offline and in miles', async (phone, capture) => {
  await phone.launchAs('free');
  await switchToImperial(phone);
  await phone.setOffline(true);
  await phone.tap(/^Free ride/);
  await phone.choose('Explore');
  await phone.tap('Ride without sensors');
  await phone.getButton('Pause').waitFor();
  await phone.skipRideTime(60);
  await capture('games-explore-manual');
  while (!(await phone.getText(/^Finished in/).isVisible())) await phone.skipRideTime(1200);
  await capture('games-explore-finished');
  await saveRide(phone);
  await capture('games-summary-finished');
  await phone.tap(/^Done$/);
  await phone.tap(/^Free ride On/);
  await phone.choose('Explore');
  await phone.tap('Change route');
  await capture('games-routes-best');
  await phone.goBack();
  await phone.choose('Secret Stage');
  await phone.tap('Ride without sensors');
  await phone.getButton('Pause').waitFor();
  await phone.skipRideTime(300);
  await capture('games-secret-manual');
});
