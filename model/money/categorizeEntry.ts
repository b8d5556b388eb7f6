import type { Category, EntryKind } from './moneyEntry';
import { EXPENSE_VOCABULARY } from './vocabulary/expenseVocabulary';
import { INCOME_VOCABULARY } from './vocabulary/incomeVocabulary';
import { createPhraseClassifier } from './vocabulary/phraseClassifier';

export interface CategoryQuery {
  kind: EntryKind;
  note: string;
  isLinkedToShow?: boolean;
}

const classifyIncome = createPhraseClassifier(INCOME_VOCABULARY);
const classifyExpense = createPhraseClassifier(EXPENSE_VOCABULARY);

/** Returns the category that `note` suggests within `kind`. A keyword takes precedence over a show link. */
export function categorizeEntry({
  kind,
  note,
  isLinkedToShow = false,
}: CategoryQuery): Category {
  if (kind === 'expense') {
    return classifyExpense(note) ?? 'other_expense';
  }
  return classifyIncome(note) ?? (isLinkedToShow ? 'show' : 'other_income');
}
