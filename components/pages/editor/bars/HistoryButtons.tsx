import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { discardTypedText } from '@/components/common/typedText';
import { draftPointUndone, selectHasDraft } from '@/services/redux/draftSlice';
import { redoEdit, undoEdit } from '@/services/redux/editThunks';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectCanRedo, selectCanUndo } from '@/services/redux/selectors';

export function HistoryButtons() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector(selectHasDraft);
  const canUndo = useAppSelector(selectCanUndo) || hasDraft;
  const canRedo = useAppSelector(selectCanRedo) && !hasDraft;

  function undo(): void {
    // The text being typed is the latest change. A phone's field keeps it, and its focus, through this tap.
    if (discardTypedText()) return;
    if (hasDraft) dispatch(draftPointUndone());
    else dispatch(undoEdit());
  }

  return (
    <View style={styles.row}>
      <IconButton
        isRepeatable
        icon="undo-variant"
        label={t('common.undo')}
        disabledReason={canUndo ? undefined : t('editor.nothingToUndo')}
        onPress={undo}
      />
      <IconButton
        isRepeatable
        icon="redo-variant"
        label={t('common.redo')}
        disabledReason={canRedo ? undefined : t('editor.nothingToRedo')}
        onPress={() => dispatch(redoEdit())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
