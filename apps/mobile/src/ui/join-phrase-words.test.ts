import { joinPhraseWords } from './join-phrase-words.ts';

test('leaves a breaking space only after each separator', () => {
  expect(joinPhraseWords('2 rooms · floor 7 of 17').split(' ')).toHaveLength(2);
});

test('keeps the breaking spaces of a phrase over the maximum length', () => {
  expect(joinPhraseWords('Studio · 42 Malaya Gruzinskaya St', 10)).toContain('42 Malaya Gruzinskaya St');
});

test('returns text without a separator unchanged', () => {
  expect(joinPhraseWords('Listing agent')).toBe('Listing agent');
});
