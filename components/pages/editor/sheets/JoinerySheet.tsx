import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { JOINERY_THUMBNAILS } from '@/assets/thumbnails/joinery';
import { Chip } from '@/components/common/Chip';
import { Grid } from '@/components/common/Grid';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useFormatters, useLanguage } from '@/components/hooks/useFormatters';
import { PanelScrollView } from '@/components/layout/PanelScrollView';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { getJoineryStyle, joineryStyles } from '@/content/joinery';
import type { JoineryStyle } from '@/content/joinery';
import { OPENING_KINDS, setOpeningStyle } from '@/domain/plan';
import { joineryStyleChosen } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { sheetClosed } from '@/services/redux/sheetSlice';

const MIN_TILE_WIDTH = 116;

type TileProps = { style: JoineryStyle; isSelected: boolean; onPress: () => void };

function StyleTile({ style, isSelected, onPress }: TileProps) {
  const name = style.names[useLanguage()];
  const size = useFormatters().formatSize(style.defaultWidth, style.defaultHeight);
  return (
    <Touchable label={`${name}, ${size}`} aria-selected={isSelected} onPress={onPress} style={styles.tile}>
      <View style={[styles.pictureFrame, isSelected && styles.selectedFrame]}>
        <Image source={JOINERY_THUMBNAILS[style.id]} aria-hidden style={styles.picture} />
      </View>
      <Text variant="label">{name}</Text>
      <Text variant="caption" color="textSecondary">
        {size}
      </Text>
    </Touchable>
  );
}

export function JoinerySheet({ openingId }: { openingId?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const { applyEdit } = useFloorEdit();
  const currentStyleId = useAppSelector(
    (state) =>
      selectActiveFloor(state).openings.find(({ id }) => id === openingId)?.styleId ??
      state.editor.joineryStyleId,
  );
  const [kind, setKind] = useState(getJoineryStyle(currentStyleId).kind);

  function chooseStyle(style: JoineryStyle): void {
    if (openingId) {
      const result = applyEdit('editOpening', (floor) => setOpeningStyle(floor, { openingId, style }));
      if (!result?.ok) return;
    } else {
      dispatch(joineryStyleChosen(style.id));
    }
    dispatch(sheetClosed());
  }

  return (
    <SheetFrame title={t('editor.opening.title')} isFullHeight>
      <View>
        <ScrollView
          role="tablist"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}
        >
          {OPENING_KINDS.map((tabKind) => (
            <Chip
              key={tabKind}
              label={t(`editor.opening.kinds.${tabKind}`)}
              isSelected={tabKind === kind}
              onPress={() => setKind(tabKind)}
            />
          ))}
        </ScrollView>
      </View>
      <PanelScrollView key={kind} bottomInset={bottom}>
        <Grid minCellWidth={MIN_TILE_WIDTH}>
          {joineryStyles
            .filter((style) => style.kind === kind)
            .map((style) => (
              <StyleTile
                key={style.id}
                style={style}
                isSelected={style.id === currentStyleId}
                onPress={() => chooseStyle(style)}
              />
            ))}
        </Grid>
      </PanelScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  tile: { flex: 1 },
  pictureFrame: {
    aspectRatio: 5 / 4,
    marginBottom: SPACING.xs,
    borderWidth: SIZES.focusBorder,
    borderColor: COLORS.page,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.page,
    overflow: 'hidden',
  },
  selectedFrame: { borderColor: COLORS.accent },
  picture: { width: '100%', height: '100%' },
});
