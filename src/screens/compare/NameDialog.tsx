import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, TextField } from '@/components/ui';

export const MAX_NAME_LENGTH = 60;

interface NameDialogProps {
  title: string;
  initialName: string;
  /** Resolves to whether the name was stored. The dialog keeps the text until it is. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function NameDialog({ title, initialName, onSave, onClose }: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [submitErrorKey, setSubmitErrorKey] = useState<'empty' | 'writeFailed'>();
  const isSavingRef = useRef(false);
  const name = text.trim();
  const characterCount = [...name].length;
  const isTooLong = characterCount > MAX_NAME_LENGTH;
  const errorKey = isTooLong ? 'tooLong' : submitErrorKey;

  const saveName = async (): Promise<void> => {
    if (name === '') return setSubmitErrorKey('empty');
    if (isTooLong || isSavingRef.current) return;
    isSavingRef.current = true;
    if (await onSave(name)) return onClose();
    isSavingRef.current = false;
    setSubmitErrorKey('writeFailed');
  };

  return (
    <Dialog title={title} confirmLabel={t('compare.save')} onConfirm={saveName} onCancel={onClose}>
      <TextField
        label={t('compare.name.label')}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setSubmitErrorKey(undefined);
        }}
        onSubmitEditing={saveName}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        counter={`${characterCount} / ${MAX_NAME_LENGTH}`}
        error={errorKey && t(`compare.name.${errorKey}`, { max: MAX_NAME_LENGTH })}
      />
    </Dialog>
  );
}
