import { expect, it } from 'vitest';

import { contactAsWritten } from '@/domain/profile';

it.each([
  ['+821012345678', '010-1234-5678'],
  ['+82111234567', '011-123-4567'],
  ['player@example.com', 'player@example.com'],
])('writes the contact %s as %s', (stored, written) => {
  expect(contactAsWritten(stored)).toBe(written);
});
