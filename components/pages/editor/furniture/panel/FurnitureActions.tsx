import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { deleteFurniture, duplicateFurniture } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import { selectionChanged } from '@/services/redux/editorSlice';
import { useAppDispatch } from '@/services/redux/hooks';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { useFurnitureTexts } from '../useFurnitureTexts';
import type { FieldGroup } from './useFieldGroup';

export function FurnitureActions({ item, fieldGroup }: { item: FurnitureItem; fieldGroup: FieldGroup }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { applyEdit } = useFloorEdit();
  const { getItemName } = useFurnitureTexts();
  const itemId = item.id;

  function duplicateItem(): void {
    if (!fieldGroup.commitFields()) return;
    const result = applyEdit('addFurniture', (floor) => duplicateFurniture(floor, { itemId }));
    if (!result?.ok) return;
    const { furniture } = result.floor;
    dispatch(selectionChanged({ kind: 'furniture', itemId: furniture[furniture.length - 1].id }));
  }

  function chooseRoom(): void {
    if (!fieldGroup.commitFields()) return;
    Keyboard.dismiss();
    dispatch(sheetOpened({ key: 'moveToRoom', itemId }));
  }

  function deleteItem(): void {
    fieldGroup.resetFields();
    const message = t('furniture.deleted', { name: getItemName(item) });
    applyEdit('editFurniture', (floor) => deleteFurniture(floor, { itemId }), { message });
  }

  return (
    <ButtonRow>
      <Button
        isSmall
        variant="secondary"
        icon="content-copy"
        label={t('common.duplicate')}
        onPress={duplicateItem}
      />
      <Button
        isSmall
        variant="secondary"
        icon="location-enter"
        label={t('furniture.moveToRoom')}
        onPress={chooseRoom}
      />
      <Button
        isSmall
        variant="danger"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={deleteItem}
      />
    </ButtonRow>
  );
}
