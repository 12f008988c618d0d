import { useWorkspace } from '@/hooks/useWork';
import { sharePdf } from '@/services/device/documents';

// The server draws the whole report, photos and all, before it sends the first byte.
const REPORT_TIMEOUT_MS = 5 * 60_000;

export function useSharePdf() {
  const { api } = useWorkspace();
  return async (auditId: string, fileName: string) => {
    const path = `/audits/${auditId}/report.pdf`;
    const bytes = await api.download(
      { method: 'GET', path, timeoutMs: REPORT_TIMEOUT_MS },
      'application/pdf',
    );
    await sharePdf(bytes, fileName);
  };
}
