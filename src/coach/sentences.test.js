import {
  describeExplanation,
  describeReason,
  describeRefusal,
  describeRefusalBriefly,
  describeSettingsError,
  describeWarning,
} from '.';

/** A Wednesday. */
const RIDER = { units: 'metric', ftpW: 250, today: '2027-03-10' };
const UNKNOWN = { code: 'fromNewerServer', facts: {} };

describe('describeReason', () => {
  const moved = {
    code: 'keySessionMoved',
    facts: {
      toDate: '2027-03-12',
      passedOverDays: [
        { date: '2027-03-10', code: 'spacing', neighborDate: '2027-03-11', neighborKind: 'vo2' },
      ],
    },
  };

  it('names the new day and why an earlier one was passed over', () => {
    expect(describeReason(moved, RIDER)).toBe(
      'Moved to Friday, your next free day. Wednesday was too close to Thursday’s VO2 max session.',
    );
  });

  it('gives the full day when it is read in a later week', () => {
    expect(describeReason(moved, { ...RIDER, today: '2027-03-15' })).toMatch(
      /^Moved to Fri 12 Mar,/,
    );
  });

  it('gives every day in full when one of them is outside the current week', () => {
    const facts = { kind: 'long', fromDate: '2027-03-15', toDate: '2027-03-14' };

    expect(describeReason({ code: 'movedByRider', facts }, RIDER)).toMatch(
      /from Mon 15 Mar to Sun 14 Mar/,
    );
  });

  it.each([
    ['progressionStepCarried', { droppedDate: '2027-03-09' }],
    ['ratedTooHard', { kind: 'threshold', ratedDate: '2027-03-09' }],
  ])('gives the full day in %s, which is read on a session of a later week', (code, facts) => {
    expect(describeReason({ code, facts }, RIDER)).toMatch(/on Tue 9 Mar/);
  });

  it('says that a long ride after a short break keeps its length', () => {
    const facts = { kind: 'long', dayCount: 2, isStillLong: true };

    expect(describeReason({ code: 'firstRideBack', facts }, RIDER)).toMatch(/keeps its length/);
  });

  it('groups the days that were blocked for one cause, and leaves out unavailable days', () => {
    const passedOverDays = [
      { date: '2027-03-10', code: 'unavailable' },
      { date: '2027-03-11', code: 'keySession', kind: 'vo2' },
      { date: '2027-03-13', code: 'keySession', kind: 'long' },
      { date: '2027-03-14', code: 'spacing', neighborDate: '2027-03-13', neighborKind: 'long' },
    ];

    expect(describeReason({ code: 'keySessionDropped', facts: { passedOverDays } }, RIDER)).toBe(
      'Dropped, as no day was free. Thursday and Saturday already had key sessions, and Sunday was too close to Saturday’s long ride.',
    );
  });

  it('says that a ride was taken out rather than cut to nothing', () => {
    const facts = { hoursPerWeek: 6, fromDurationS: 3_600, toDurationS: 0 };

    expect(describeReason({ code: 'weeklyHoursLimit', facts }, RIDER)).toBe(
      'Taken out to keep the week within your 6 h.',
    );
  });

  it('lists each setting that changed', () => {
    const facts = {
      changedFields: ['hoursPerWeek', 'goalDate'],
      hoursPerWeek: 6,
      goalDate: '2027-06-06',
      fitness: 51.4,
    };

    expect(describeReason({ code: 'settingsChanged', facts }, RIDER)).toBe(
      'Rebuilt for 6 hours a week and your new event date of Sun 6 Jun, starting from your fitness of 51.',
    );
  });

  it('gives power in % FTP, which stays true after the FTP changes', () => {
    const facts = { method: 'lowerPower', fromPctFtp: 68, toPctFtp: 60 };

    expect(describeReason({ code: 'easedByRider', facts }, RIDER)).toBe(
      'Easier, as you asked: 60% FTP instead of 68% FTP.',
    );
  });

  it('admits that it does not know a newer code', () => {
    expect(describeReason(UNKNOWN, RIDER)).toMatch(/^This version of Peakward can’t show why/);
  });
});

describe('refusals', () => {
  const conflict = {
    code: 'spacingConflict',
    facts: {
      date: '2027-03-10',
      neighborDate: '2027-03-09',
      neighborKind: 'threshold',
      neighborState: 'done',
    },
  };

  it('name the session that is in the way', () => {
    expect(describeRefusal(conflict, RIDER)).toBe(
      'Wednesday is too close to the threshold session you did on Tuesday. Your legs need an easy day between them.',
    );
  });

  it('have a brief form for a drop target', () => {
    expect(describeRefusalBriefly(conflict)).toBe('Next to a hard day');
  });

  it('say that nothing changed for a newer code', () => {
    expect(describeRefusal(UNKNOWN, RIDER)).toMatch(/your plan is as it was/);
  });
});

describe('describeExplanation', () => {
  it('compares a hard session with the last of its kind', () => {
    const facts = {
      workoutId: 'sustainedClimb',
      workS: 2_160,
      targetPctFtp: 96,
      previousWorkS: 1_800,
      previousPctFtp: 96,
      previousDate: '2027-03-02',
    };

    expect(describeExplanation({ code: 'thresholdProgression', facts }, RIDER)).toBe(
      'Your time at effort grows to 36 min, from 30 min on Tue 2 Mar. It prepares you to hold your pace on the long climbs.',
    );
  });
});

describe('describeWarning', () => {
  it('gives the cause of a short dress rehearsal and what to do about it', () => {
    const facts = {
      cause: 'dayLimit',
      reachedPct: 45,
      targetPct: 70,
      durationS: 7_200,
      targetDurationS: 11_400,
    };

    expect(describeWarning({ code: 'finalLongRideShort', facts }, RIDER)).toEqual({
      title: 'Dress rehearsal falls short',
      body: 'Your day limit caps your last long ride. It covers 45% of your event instead of 70%: 2:00 h rather than 3:10 h.',
      advice:
        'Raise the limit for your long day to 3:10 h if you can. If not, start your event gently and eat early.',
    });
  });

  it('signs the values of form', () => {
    const facts = { form: -2.4, min: 5, max: 25, direction: 'low' };

    expect(describeWarning({ code: 'formOutOfBand', facts }, RIDER).body).toMatch(
      /−2, and fresh is \+5 to \+25/,
    );
  });
});

describe('describeSettingsError', () => {
  it('words a missing value for its field', () => {
    expect(
      describeSettingsError({ field: 'goalEvent.name', code: 'required', facts: {} }, RIDER),
    ).toBe('Give your goal a name.');
  });

  it("gives a range in the rider's units, with bounds that are both accepted", () => {
    const error = {
      field: 'goalEvent.distanceM',
      code: 'outOfRange',
      facts: { min: 5_000, max: 1_500_000 },
    };

    expect(describeSettingsError(error, { ...RIDER, units: 'imperial' })).toBe(
      'Enter a distance from 4 mi to 932 mi.',
    );
  });
});
