import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/hooks/useFormatters';
import { parseAngle, parseLength } from '@/utils/parseMeasurement';
import { Text } from './Text';
import { TextField } from './TextField';
import type { TextFieldHandle, TextFieldProps } from './TextField';
import { showToast } from './toast';
import { registerTypedText } from './typedText';
import { useCommitOnLeave } from './useCommitOnLeave';

const UNITS = {
  length: { symbol: 'm', parse: parseLength, fractionDigits: 2, errorKey: 'common.invalidLength' },
  angle: { symbol: '°', parse: parseAngle, fractionDigits: 0, errorKey: 'common.invalidAngle' },
} as const;

const MAX_TEXT_LENGTH = 16;

export type MeasurementFieldHandle = {
  /** Focuses the field and selects its text. */
  focus(): void;
  /** Commits typed text, if any. Returns false when it was refused. */
  commit(): boolean;
  /** True when the field holds typed text that has not been committed or refused. */
  isDirty(): boolean;
  /** Drops typed text and its error. */
  reset(): void;
};

type Props = Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'isLarge' | 'leading' | 'trailing' | 'style' | 'autoFocus'
> & {
  /** Null shows an empty field. */
  value: number | null;
  unit?: keyof typeof UNITS;
  /** Returns the message that refuses the value, or null. An empty message refuses it without one. */
  onCommit: (value: number) => string | null;
  /** What the field measures. A change commits typed text to the previous subject and keeps the keyboard. */
  subjectId?: string;
  /** Runs after the keyboard's return key commits. The keyboard then stays open. */
  onSubmit?: () => void;
  /** Receives the error message in place of the field, for fields too narrow to show it. */
  onErrorChange?: (message: string | null) => void;
  ref?: Ref<MeasurementFieldHandle>;
};

/** Commits on return, on blur and on unmount, and only when the user typed in it. */
export function MeasurementField({
  value,
  unit = 'length',
  onCommit,
  subjectId,
  onSubmit,
  onErrorChange,
  trailing,
  ref,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { symbol, parse, fractionDigits, errorKey } = UNITS[unit];
  const inputRef = useRef<TextFieldHandle>(null);
  const uncommittedText = useRef<string | null>(null);
  const [draft, setDraft] = useState<{ text: string; error: string | null } | null>(null);
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const text = draft?.text ?? (value === null ? '' : formatDecimal(value, fractionDigits));

  function updateDraft(nextDraft: typeof draft): void {
    setDraft(nextDraft);
    onErrorChange?.(nextDraft?.error || null);
  }

  /** Returns the message that refused the text, or null. */
  function commitText(): string | null {
    const typedText = uncommittedText.current;
    if (typedText === null) return null;
    uncommittedText.current = null;
    const typedValue = parse(typedText);
    const error = typedValue === null ? t(errorKey) : onCommit(typedValue);
    updateDraft(error === null ? null : { text: typedText, error });
    return error;
  }

  function commit(): boolean {
    return uncommittedText.current === null ? draft === null : commitText() === null;
  }

  function reset(): void {
    uncommittedText.current = null;
    updateDraft(null);
  }

  useCommitOnLeave(() => {
    const error = commitText();
    if (error) showToast({ message: error, tone: 'error' });
    reset();
  }, subjectId);

  const discardText = useEffectEvent(() => {
    const isDirty = uncommittedText.current !== null;
    if (isDirty) reset();
    return isDirty;
  });
  useEffect(() => registerTypedText(() => discardText()), []);

  // Refused text would otherwise hide a value that a drag or Undo has changed since.
  const dropRefusedText = useEffectEvent(() => {
    if (draft !== null && uncommittedText.current === null) reset();
  });
  useEffect(() => dropRefusedText(), [value]);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      setIsSelectingAll(true);
    },
    commit,
    isDirty: () => uncommittedText.current !== null,
    reset,
  }));

  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      value={text}
      selection={isSelectingAll ? { start: 0, end: text.length } : undefined}
      error={onErrorChange ? null : draft?.error}
      isInvalid={Boolean(draft?.error)}
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      returnKeyType={onSubmit ? 'next' : 'done'}
      inputAccessoryViewButtonLabel={t(onSubmit ? 'common.next' : 'common.done')}
      submitBehavior="submit"
      blurOnSubmit={false}
      // A controlled selection would undo the tap that places the caret.
      onPressIn={() => setIsSelectingAll(false)}
      onChangeText={(typedText) => {
        uncommittedText.current = typedText;
        setIsSelectingAll(false);
        updateDraft({ text: typedText, error: null });
      }}
      onSubmitEditing={() => {
        if (!commit()) return;
        if (onSubmit) onSubmit();
        else inputRef.current?.blur();
      }}
      onBlur={() => {
        setIsSelectingAll(false);
        commitText();
      }}
      trailing={
        <>
          <Text color="textSecondary" isCompact aria-hidden>
            {symbol}
          </Text>
          {trailing}
        </>
      }
    />
  );
}
