import type { ReportFields } from '../../model/moderation/report';
import type { ApiClient } from './ApiClient';

export function sendReport(
  api: ApiClient,
  report: ReportFields,
): Promise<void> {
  return api.sendRequest({ method: 'post', url: '/reports', data: report });
}
