import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { InlineNotice } from '@/components/common/InlineNotice';
import { PanelHeader } from '@/components/common/PanelHeader';
import { SPACING } from '@/constants/theme';
import { findFurnitureItem, getItemWarnings } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import type { Floor } from '@/domain/plan/types';
import { selectionChanged } from '@/services/redux/editorSlice';
import { furniturePanelViewChanged } from '@/services/redux/furnitureEditorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { isErrorWarning } from './overlay/warningMarks';
import { ClearanceField, ClearanceFields } from './panel/ClearanceFields';
import { FocusedAngleField } from './panel/FocusedField';
import { FurnitureActions } from './panel/FurnitureActions';
import { FurnitureProperties } from './panel/FurnitureProperties';
import { FurnitureThumbnail } from './panel/FurnitureThumbnail';
import { useFieldGroup } from './panel/useFieldGroup';
import { useFurnitureTexts } from './useFurnitureTexts';

export function FurniturePanel({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const floor = useAppSelector(selectActiveFloor);
  const view = useAppSelector((state) => state.furnitureEditor.panelView);
  const { getItemName, getItemRoomName } = useFurnitureTexts();
  const fieldGroup = useFieldGroup();
  const item = findFurnitureItem(floor, itemId);
  if (!item) return null;

  const showProperties = () => dispatch(furniturePanelViewChanged({ kind: 'properties' }));
  const showsProperties = view.kind === 'properties';
  return (
    <>
      <PanelHeader
        leading={<FurnitureThumbnail catalogId={item.catalogId} />}
        title={getItemName(item)}
        subtitle={getItemRoomName(floor, item)}
        action={
          showsProperties && (
            <IconButton
              icon="ruler"
              label={t('furniture.clearances.title')}
              onPress={() => dispatch(furniturePanelViewChanged({ kind: 'clearances' }))}
            />
          )
        }
        onDone={showsProperties ? () => dispatch(selectionChanged(null)) : showProperties}
      />
      {view.kind === 'clearances' && <ClearanceFields floor={floor} item={item} />}
      {view.kind === 'clearance' && (
        <ClearanceField
          key={view.side}
          floor={floor}
          item={item}
          side={view.side}
          onAccept={showProperties}
        />
      )}
      {view.kind === 'angle' && <FocusedAngleField item={item} onAccept={showProperties} />}
      {showsProperties && (
        <>
          <ItemWarnings floor={floor} item={item} />
          <FurnitureProperties floor={floor} item={item} fieldGroup={fieldGroup} />
          <FurnitureActions item={item} fieldGroup={fieldGroup} />
        </>
      )}
    </>
  );
}

/** One notice for the errors and one for the warnings, so that many of them keep the panel short. */
function ItemWarnings({ floor, item }: { floor: Floor; item: FurnitureItem }) {
  const { getWarningText } = useFurnitureTexts();
  const warnings = getItemWarnings(floor, item);
  if (warnings.length === 0) return null;
  return (
    <View style={styles.warnings}>
      {(['error', 'warning'] as const).map((tone) => {
        const texts = warnings
          .filter((warning) => isErrorWarning(warning) === (tone === 'error'))
          .map((warning) => getWarningText(floor, warning));
        return (
          texts.length > 0 && <InlineNotice key={tone} tone={tone} message={[...new Set(texts)].join(' ')} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: SPACING.xs },
});
