import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { WEEKDAY } from '../../testing/riders.js';
import { chooseWeekTemplate } from './weekTemplate.js';

const { mon, tue, wed, thu, fri, sat, sun } = WEEKDAY;
const EVERY_DAY = Object.values(WEEKDAY);

const chooseTemplate = (hoursPerWeek, availableDays, maxDurationSByWeekday) =>
  chooseWeekTemplate({ sport: 'cycle', hoursPerWeek, availableDays, maxDurationSByWeekday });

describe('chooseWeekTemplate', () => {
  it('rests on Monday when every day is available', () => {
    assert.deepEqual(chooseTemplate(12, EVERY_DAY), {
      longWeekday: sat,
      hardWeekdays: [tue, thu],
      easyWeekdays: [sun, wed, fri],
    });
  });

  it('gives a weekend-only rider a hard Saturday and a long Sunday', () => {
    assert.deepEqual(chooseTemplate(5, [sat, sun]), {
      longWeekday: sun,
      hardWeekdays: [sat],
      easyWeekdays: [],
    });
  });

  it('puts the long ride on the day with the most time', () => {
    assert.equal(chooseTemplate(6, [wed, sat], { [wed]: 10_800, [sat]: 3600 }).longWeekday, wed);
  });

  it('keeps hard sessions off days that are too short for them', () => {
    assert.deepEqual(chooseTemplate(8, EVERY_DAY, { [tue]: 1800 }).hardWeekdays, [mon, thu]);
  });

  it('uses three of seven days for three hours', () => {
    assert.deepEqual(chooseTemplate(3, EVERY_DAY), {
      longWeekday: sat,
      hardWeekdays: [tue],
      easyWeekdays: [thu],
    });
  });
});
