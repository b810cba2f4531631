import { createPowerLine } from './powerLine';

function buildLine(plannedS, powersW) {
  const powerLine = createPowerLine(plannedS);
  powersW.forEach((powerW) => powerLine.addSecond(powerW));
  return powerLine.getLine();
}

test('a point is the mean of its measured seconds, or null without any', () => {
  expect(buildLine(600, [100, 200, null, 300, null, null, 50])).toEqual({
    powerLineW: [150, 300, null],
    powerLinePointS: 2,
  });
});

test('a full line merges neighbouring points', () => {
  const powersW = Array.from({ length: 400 }, (_, index) => (index % 2 ? 200 : 100));
  expect(buildLine(0, powersW)).toEqual({ powerLineW: Array(200).fill(150), powerLinePointS: 2 });
});
