import { layOutProfile, selectClimbLabels } from './layOutProfile';

function layOutAltitudes(altitudesM) {
  const distanceM = (altitudesM.length - 1) * 1000;
  return layOutProfile(
    { distanceM, altitudesM },
    {
      section: { startM: 0, lengthM: distanceM },
      sliceCount: altitudesM.length - 1,
      width: 400,
      height: 100,
      padding: { top: 0, bottom: 0 },
    },
  );
}

test('only rises of 3% or more are coloured, each by its grade', () => {
  expect(layOutAltitudes([0, 20, 60, 160, 0]).bands).toEqual([
    { zoneIndex: 3, path: 'M100 0H200V100H100Z' },
    { zoneIndex: 5, path: 'M200 0H300V100H200Z' },
  ]);
});

test('a flat course is not stretched to the full height', () => {
  expect(layOutAltitudes([0, 10, 0]).getY(1000)).toBe(95);
});

test('of two overlapping numbers, the decisive climb keeps its own', () => {
  const climbs = [
    { number: 1, startM: 0, lengthM: 100, gainM: 500, decisiveReason: null },
    { number: 2, startM: 100, lengthM: 10, gainM: 300, decisiveReason: 'late' },
  ];

  expect(selectClimbLabels(climbs, (atM) => atM)).toEqual([{ number: 2, topM: 110 }]);
});
