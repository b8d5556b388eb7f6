import { categorizeEntry } from '../../../model/money/categorizeEntry';
import { createCategorySuggester } from '../../../model/money/categorySuggester';
import { CATEGORIES_BY_KIND } from '../../../model/money/moneyEntry';
import NOTES_BY_CATEGORY from './modelLabelledNotes.json';

test.each([
  ['matches whole words', 'expense', 'stamps', 'supplies'],
  ['matches plurals', 'expense', 'AA batteries', 'supplies'],
  [
    'matches within the kind',
    'expense',
    'tip for the doorman',
    'other_expense',
  ],
  [
    'knows statement spellings',
    'expense',
    'CHEVRON 0091234 TULSA OK',
    'travel',
  ],
  ['prefers the longer phrase', 'expense', 'UBER EATS 8005928996', 'food'],
  ['prefers the item to the merchant', 'expense', 'Exxon snacks', 'food'],
  [
    'prefers the subject to its context',
    'expense',
    'taxi with the drums',
    'travel',
  ],
  ['prefers the end of a compound', 'expense', 'guitar polish', 'supplies'],
  ['prefers a decisive word', 'income', 'wedding tips', 'tips'],
])('it %s', (_description, kind, note, expectedCategory) => {
  expect(categorizeEntry({ kind, note, isLinkedToShow: false })).toBe(
    expectedCategory,
  );
});

test('over 97% of the model-labelled regression notes get their category', () => {
  const outcomes = Object.entries(CATEGORIES_BY_KIND).flatMap(
    ([kind, categories]) =>
      categories.flatMap(category =>
        NOTES_BY_CATEGORY[category].map(
          note => categorizeEntry({ kind, note }) === category,
        ),
      ),
  );

  expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThan(
    0.97,
  );
});

test('linked income without a keyword is show income', () => {
  expect(
    categorizeEntry({ kind: 'income', note: 'deposit', isLinkedToShow: true }),
  ).toBe('show');
});

test('a keyword takes precedence over a show link', () => {
  expect(
    categorizeEntry({ kind: 'income', note: 'tip jar', isLinkedToShow: true }),
  ).toBe('tips');
});

test('a note gets the category that the user last chose for it', () => {
  const suggestCategory = createCategorySuggester([
    {
      kind: 'expense',
      note: 'Guitar  Strings',
      category: 'supplies',
      autoCategorized: false,
      updatedAt: 1,
    },
  ]);

  expect(suggestCategory({ kind: 'expense', note: 'guitar strings ' })).toBe(
    'supplies',
  );
});
