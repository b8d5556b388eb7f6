import { groupItems } from '../../../model/common/collections';
import type { ImportCandidate } from '../../../model/import/importPreview';

const SECTIONS = {
  warning: {
    title: 'To review',
    note: 'These are imported unless you uncheck them.',
  },
  match: {
    title: 'Matches',
    note: 'Left out, because you already have the same amount near that date. Check any that is a separate payment.',
  },
  new: {
    title: 'New',
    note: 'Uncheck anything that isn’t from your music work.',
  },
  transferOrTotal: {
    title: 'Transfers and totals',
    note: 'Left out, because they don’t look like income or expenses.',
  },
};

interface SectionText {
  title: string;
  note: string;
}

export interface CandidateSection extends SectionText {
  candidates: ImportCandidate[];
}

function getSectionText({
  match,
  isTransferOrTotal,
  warning,
}: ImportCandidate): SectionText {
  if (match) {
    return SECTIONS.match;
  }
  if (isTransferOrTotal) {
    return SECTIONS.transferOrTotal;
  }
  return warning ? SECTIONS.warning : SECTIONS.new;
}

export function listCandidateSections(
  candidates: readonly ImportCandidate[],
): CandidateSection[] {
  const groups = groupItems(candidates, getSectionText);
  return Object.values(SECTIONS).map(section => ({
    ...section,
    candidates: groups.get(section) ?? [],
  }));
}
