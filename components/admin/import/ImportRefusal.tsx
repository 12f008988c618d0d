import { Banner, Card, Text } from '@/components/ui';
import type { ImportFailure } from '@/hooks/admin/useChecklistImport';

export function ImportRefusal({ failure, onRetry }: { failure: ImportFailure; onRetry: () => unknown }) {
  if (!failure.rows)
    return (
      <Banner tone="danger" message={failure.message} action={{ label: 'Try again', onPress: onRetry }} />
    );
  return (
    <>
      <Banner
        tone="danger"
        message={`${failure.message} Correct the file and choose it again, or choose other columns below.`}
      />
      <Card stripe="danger">
        {failure.rows.map(({ row, detail }) => (
          <Text key={row} variant="small">
            <Text variant="label">Row {row}:</Text> {detail}
          </Text>
        ))}
      </Card>
    </>
  );
}
