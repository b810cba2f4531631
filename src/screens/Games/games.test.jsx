import { fireEvent, screen } from '@testing-library/react-native';
import { listUnchangedRenders, textRenders } from '../../../test/app/profiledText';
import { pressButton, saveRide, startRideInApp } from '../../../test/app/rideApp';
import { GAME_ROUTES } from '../../games/routes';

jest.mock('../../games/routes', () => {
  const route = require('../../../test/app/gameRoute').buildGameRoute();
  return { GAME_ROUTES: [route], findGameRoute: (id) => (id === route.id ? route : undefined) };
});

jest.mock('../../components/Text', () => ({
  Text: require('../../../test/app/profiledText').ProfiledText,
}));

const [ROUTE] = GAME_ROUTES;
const RouteMap = jest.fn(() => null);

afterEach(() => jest.clearAllTimers());

// The server is out of reach, so that its fixed answer does not replace the stored run.
const startGameInApp = (name, buttonName = 'Start ride') =>
  startRideInApp(buttonName, (services) => {
    services.RouteMap = RouteMap;
    services.http.fetch.mockImplementation(() => new Promise(() => {}));
    fireEvent.press(screen.getByRole('radio', { name }));
  });

test.each(['Secret Stage', 'Explore'])(
  'with %s, a text re-renders only when it has changed',
  async (name) => {
    const { advanceSeconds } = await startGameInApp(name);
    const startIndex = textRenders.length;

    await advanceSeconds(60);

    expect(textRenders.length).toBeGreaterThan(startIndex);
    expect(listUnchangedRenders(startIndex)).toEqual([]);
  },
);

describe('Secret Stage', () => {
  const startStage = () => startGameInApp('Secret Stage', 'Ride without sensors');

  test('shows only the unlocked clues until the guess', async () => {
    textRenders.length = 0;
    const { advanceSeconds } = await startStage();

    await advanceSeconds(240);
    await saveRide();

    const shownText = textRenders.map(({ text }) => text).join('\n');
    const secrets = [ROUTE.name, ROUTE.country, ROUTE.region, ...ROUTE.clues];
    expect(secrets.filter((secret) => shownText.includes(secret))).toEqual([ROUTE.clues[0]]);
  });

  test('tells the map nothing about the route', async () => {
    const { skipSeconds } = await startStage();

    await skipSeconds(240);
    await saveRide();

    expect(RouteMap.mock.lastCall[0]).toEqual({
      isInteractive: true,
      color: 'transparent',
      markers: [],
      onPress: expect.any(Function),
    });
  });
});

describe('Explore', () => {
  test.each([
    ['Correct answer', 'Correct · +100 points'],
    ['Wrong answer', 'Not quite. The answer:'],
  ])('responds to "%s" with "%s"', async (answer, expectedVerdict) => {
    const { skipSeconds } = await startGameInApp('Explore');
    await skipSeconds(70);

    await pressButton(answer);

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  test('says how far the finish is before a ride is saved short of it', async () => {
    const { skipSeconds } = await startGameInApp('Explore');
    await skipSeconds(70);

    await pressButton('Pause');
    await pressButton('Finish');

    expect(screen.getByText(/^The finish is \d\.\d km away/)).toBeOnTheScreen();
  });
});
