import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, ListRow, Sheet } from '@/components/ui';
import { useSavedComparisonActions, type SavedComparison } from '@/hooks/useSavedComparisons';

import { NameDialog } from '../NameDialog';

/** Rename and Delete, which stay available without a subscription. */
export function SavedComparisonMenu({
  saved,
  onClose,
}: {
  saved: SavedComparison;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord } = useSavedComparisonActions();
  const [action, setAction] = useState<'rename' | 'delete'>();

  if (action === 'rename') {
    return (
      <NameDialog
        title={t('compare.name.renameTitle')}
        initialName={saved.name}
        onSave={(name) => saveRecord({ ...saved, name })}
        onClose={onClose}
      />
    );
  }
  if (action === 'delete') {
    return (
      <Dialog
        title={t('compare.deletion.title', { name: saved.name })}
        message={t('compare.deletion.message')}
        confirmLabel={t('compare.delete')}
        isDestructive
        onConfirm={() => void deleteRecord(saved.id).then(onClose)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={saved.name} isFlush onClose={onClose}>
      <ListRow
        icon="pencil-outline"
        title={t('compare.rename')}
        trailing={null}
        onPress={() => setAction('rename')}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('compare.delete')}
        trailing={null}
        onPress={() => setAction('delete')}
      />
    </Sheet>
  );
}
