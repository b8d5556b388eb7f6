import type { ReportFields } from '../../model/moderation/report';
import { sendReport } from '../../services/api/reportApi';
import { useAccount } from '../AccountContext';

export function useSendReport(): (report: ReportFields) => Promise<void> {
  const { api } = useAccount();
  return report => sendReport(api, report);
}
