import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Text } from '@/components/common/Text';
import { useAppDispatch } from '@/services/redux/hooks';
import { sheetClosed } from '@/services/redux/sheetSlice';
import { SheetFrame } from './SheetFrame';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  children?: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmationSheet({ title, message, confirmLabel, onConfirm, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SheetFrame title={title}>
      <Text>{message}</Text>
      {children}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={() => dispatch(sheetClosed())} />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </SheetFrame>
  );
}
