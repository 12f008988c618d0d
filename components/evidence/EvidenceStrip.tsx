import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ConfirmDialog } from '@/components/ui';
import { useWork } from '@/hooks/useWork';
import type { EvidenceView } from '@/services/work/views';
import { EvidenceViewer } from './EvidenceViewer';
import { Thumbnail } from './Thumbnail';

interface Props {
  items: readonly EvidenceView[];
  canDelete?: (item: EvidenceView) => boolean;
  /** One line that scrolls, newest first, where there is no room to wrap. */
  inLine?: boolean;
}

export function EvidenceStrip(props: Props) {
  return props.items.length === 0 ? null : <FilledStrip {...props} />;
}

function FilledStrip({ items, canDelete, inLine }: Props) {
  const work = useWork();
  // Ids and not items, so that a list which reuses this row for another question shows neither dialog.
  const [openId, setOpenId] = useState<string>();
  const [deletingId, setDeletingId] = useState<string>();
  const deleting = items.find((item) => item.id === deletingId && canDelete?.(item));

  const thumbnails = items.map((item, index) => (
    <Thumbnail
      key={item.id}
      item={item}
      name={`${item.kind} ${index + 1}`}
      onOpen={() => setOpenId(item.id)}
      onDelete={canDelete?.(item) ? () => setDeletingId(item.id) : undefined}
    />
  ));

  return (
    <>
      {inLine ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2">
          {thumbnails.reverse()}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap gap-2">{thumbnails}</View>
      )}
      {openId !== undefined && <EvidenceViewer items={items} openId={openId} onOpen={setOpenId} />}
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete this ${deleting.kind}?`}
          message="It cannot be brought back."
          confirmLabel="Delete"
          onConfirm={() => work.deleteEvidence(deleting.auditId, deleting.id)}
          onClose={() => setDeletingId(undefined)}
        />
      )}
    </>
  );
}
