import { expect, it } from 'vitest';

import { editOf, follow, startDraft } from '@/lib/draft';
import { requireUnchanged } from '@/server/conflicts';

const TEAM = { name: '처음', intro: '소개' };
const asIs = (values) => values;

/** The fields on which the server would refuse this edit. */
function conflicts(current, { changes, expected }) {
  try {
    requireUnchanged(current, changes, expected);
    return undefined;
  } catch (refusal) {
    return refusal.extras.current;
  }
}

it('sends only what was edited, and lets the other fields follow the record', () => {
  const draft = follow(startDraft(TEAM, { name: '내 것' }), { ...TEAM, intro: '새 소개' });
  expect(draft.values).toEqual({ name: '내 것', intro: '새 소개' });
  expect(editOf(draft, asIs)).toEqual({ changes: { name: '내 것' }, expected: { name: '처음' } });
});

it('is refused once over a field that moved while it was edited, however often it moved', () => {
  const current = { ...TEAM, name: '셋째' };
  const draft = follow(follow(startDraft(TEAM, { name: '내 것' }), { ...TEAM, name: '둘째' }), current);
  const told = conflicts(current, editOf(draft, asIs));
  expect([draft.values.name, told]).toEqual(['내 것', { name: '셋째' }]);
  expect(conflicts(current, editOf(draft, asIs, told))).toBeUndefined();
  expect(conflicts({ ...TEAM, name: '넷째' }, editOf(draft, asIs, told))).toEqual({ name: '넷째' });
});

it('sees no conflict in its own save, whether the reply was lost or the text was tidied', () => {
  const draft = startDraft(TEAM, { name: '내 것 '.normalize('NFD') });
  expect(conflicts({ ...TEAM, name: '내 것' }, editOf(draft, asIs))).toBeUndefined();
  expect(conflicts({ vbti: null }, { changes: { vbti: 'ABCD' }, expected: { vbti: '' } })).toBeUndefined();
});

it('keeps a saved value while the record is still the old one', () => {
  const saved = { ...startDraft(TEAM, { name: '내 것' }), saved: { ...TEAM, name: '내 것' } };
  expect(follow(saved, { ...TEAM, intro: '새 소개' }).values).toEqual({ name: '내 것', intro: '새 소개' });
});

it('compares the fields as the API has them', () => {
  const toFields = ({ fee }) => ({ fee: Number(fee.replace(',', '')) });
  expect(editOf(startDraft({ fee: '1000' }, { fee: '1,000' }), toFields).changes).toEqual({});
});

it('refuses a step that was taken on an old status', () => {
  const reject = { changes: { status: 'removed' }, expected: { status: 'pending' } };
  expect(['pending', 'removed', 'active'].map((status) => conflicts({ status }, reject))).toEqual([
    undefined,
    undefined,
    { status: 'active' },
  ]);
});
