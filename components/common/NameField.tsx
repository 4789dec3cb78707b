import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { normalizeName } from '@/utils/normalizeName';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';
import { useCommitOnLeave } from './useCommitOnLeave';

type Props = Pick<TextFieldProps, 'autoFocus' | 'style'> & {
  name: string;
  /** Runs when the user leaves the field, or its sheet, after typing a different valid name. */
  onRename: (name: string) => void;
  onSubmit?: () => void;
};

export function NameField({ name, onRename, onSubmit, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const typedName = normalizeName(typedText ?? name);

  function getError(): string | null {
    if (typedName === '') return t('common.nameRequired');
    return typedName.length > MAX_NAME_LENGTH ? t('common.nameTooLong', { limit: MAX_NAME_LENGTH }) : null;
  }
  const error = getError();

  function commit(): void {
    if (error || typedText === null) return;
    setTypedText(null);
    if (typedName !== name) onRename(typedName);
  }
  useCommitOnLeave(commit);

  return (
    <TextField
      {...fieldProps}
      label={t('common.name')}
      value={typedText ?? name}
      error={error}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={setTypedText}
      onBlur={commit}
      onSubmitEditing={() => !error && onSubmit?.()}
    />
  );
}
