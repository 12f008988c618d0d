import { View } from 'react-native';
import { Button, FailureBanner, Text, useAttempt } from '@/components/ui';
import { useSharePdf } from '@/hooks/report/useSharePdf';
import { usePersonName } from '@/hooks/useNames';
import { useIsOffline, usePendingCount } from '@/hooks/useSync';
import { printHtml } from '@/services/device/documents';
import { printoutOf } from './printout';
import type { HeldAudit } from './result';

// A file's name holds 255 bytes, and a letter can take four.
const UNIT_LETTERS_IN_FILE_NAME = 50;

function fileNameOf({ audit, unit }: HeldAudit): string {
  const unitName = [...(unit?.name ?? '')].slice(0, UNIT_LETTERS_IN_FILE_NAME).join('');
  return `Audit ${unitName} ${audit.endDate}.pdf`;
}

export function ReportActions({ view }: { view: HeldAudit }) {
  const nameOf = usePersonName();
  const sharePdf = useSharePdf();
  const isOffline = useIsOffline();
  const hasUnsentWork = usePendingCount(view.audit.id) > 0;
  const { failure, attempt } = useAttempt();

  return (
    <>
      <FailureBanner message={failure} />
      {(isOffline || hasUnsentWork) && (
        <Text variant="small" color="muted">
          {isOffline
            ? 'The PDF needs a connection. Print works without one.'
            : 'The PDF leaves out work that is not sent yet.'}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="print-outline"
          label="Print"
          className="grow"
          onPress={attempt(() => printHtml(printoutOf(view, nameOf)))}
        />
        <Button
          icon="share-outline"
          label="Share PDF"
          className="grow"
          onPress={attempt(() => sharePdf(view.audit.id, fileNameOf(view)))}
        />
      </View>
    </>
  );
}
