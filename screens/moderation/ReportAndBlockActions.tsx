// SKELETON
import type { ReactElement } from 'react';
import type { ReportTarget } from '../../model/moderation/report';

export function ReportAndBlockActions(_props: {
  target: ReportTarget;
  author: { id: string; name: string };
}): ReactElement | null {
  return null;
}
