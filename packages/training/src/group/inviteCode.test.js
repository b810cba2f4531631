import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInviteCode, parseInviteCode } from './inviteCode.js';

test('a formatted code parses to itself', () => {
  assert.equal(parseInviteCode(formatInviteCode('K7QM4XWD')), 'K7QM4XWD');
});

test('case and spaces do not matter', () => {
  assert.equal(parseInviteCode(' k7qm 4xwd\n'), 'K7QM4XWD');
});

for (const text of ['', 'K7QM4XW', 'K7QM4XWDD', 'K7QM4XW0', '<script>']) {
  test(`"${text}" is not a code`, () => assert.equal(parseInviteCode(text), null));
}
