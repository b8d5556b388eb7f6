import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'offensive',
  'other',
] as const;

export const reportSchema = z.object({
  target: z.object({
    kind: z.enum([
      'message',
      'gearPost',
      'gearReply',
      'fillRequest',
      'profile',
    ]),
    id: idSchema,
  }),
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
});

export type ReportFields = z.output<typeof reportSchema>;
export type ReportTarget = ReportFields['target'];
export type ReportReason = ReportFields['reason'];
