import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findFtpOn } from './findFtpOn.js';

const ENTRIES = [
  { date: '2027-03-01', ftpW: 200 },
  { date: '2027-03-10', ftpW: 250 },
];

describe('findFtpOn', () => {
  it('applies an entry from its own date on', () => {
    assert.equal(findFtpOn(ENTRIES, '2027-03-09'), 200);
    assert.equal(findFtpOn(ENTRIES, '2027-03-10'), 250);
  });

  it('applies the first entry to earlier dates', () => {
    assert.equal(findFtpOn(ENTRIES, '2020-01-01'), 200);
  });

  it('is null without entries', () => {
    assert.equal(findFtpOn([], '2027-03-01'), null);
  });
});
