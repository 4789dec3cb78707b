import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { getFloorBounds } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import type { Size } from '@/rendering/drawing/viewTransform';
import { clamp } from '@/utils/numbers';
import { isStageShort } from '../stageLayout';
import type { StageLayout } from '../stageLayout';
import { JOYSTICK, MINIMAP, TOOLBAR } from '../viewerStyle';
import { DollhouseToolbar } from './DollhouseToolbar';
import { Joystick } from './Joystick';
import { Minimap } from './Minimap';
import { ModeTabs } from './ModeTabs';
import type { ControlsProps } from './types';
import { WalkButtons } from './WalkButtons';

type Props = ControlsProps & { layout: StageLayout };

/** Points. The shorter side of a tablet's stage. */
const MIN_TABLET_STAGE_SIZE = 600;
const TABS_WIDTH = 244;
/** A narrower stage has no room for the tabs' icons beside the minimap. */
const MIN_WIDTH_FOR_TAB_ICONS = 360;

/** The controls that float over the stage. Touches between them reach the scene. */
export function OverlayControls({ layout, ...props }: Props) {
  const { controller, content, materialSelector, onModeChange } = props;
  const { left, right, bottom } = layout.safeInsets;
  const isWalkMode = content.mode === 'walk';
  const isShort = isStageShort(layout);
  const isPanelOpen = materialSelector.target !== null;
  const centersTabs = layout.paneKind === 'compact' && !isWalkMode;

  return (
    <View style={[styles.overlay, { left, right, bottom }]}>
      <View style={styles.topRow}>
        <View style={[styles.tabsSlot, centersTabs && styles.centered]}>
          <ModeTabs
            mode={content.mode}
            onChange={onModeChange}
            showsIcons={!isWalkMode || layout.size.width >= MIN_WIDTH_FOR_TAB_ICONS}
            style={[styles.tabs, !isShort && styles.wideTabs]}
          />
        </View>
        {isWalkMode && !isPanelOpen && (
          <View style={styles.walkColumn}>
            <View style={styles.minimapCard}>
              <Minimap
                controller={controller}
                floor={content.activeFloor}
                style={getMinimapSize(content.activeFloor, layout.size)}
              />
            </View>
            <WalkButtons {...props} variant="floating" />
          </View>
        )}
      </View>
      {isWalkMode && !(isPanelOpen && layout.paneKind === 'compact') && (
        <Joystick controller={controller} style={styles.joystick} />
      )}
      {!isWalkMode && !isPanelOpen && (
        <View style={isShort ? styles.railSlot : styles.barSlot}>
          <DollhouseToolbar
            {...props}
            isVertical={isShort}
            style={[styles.toolbar, !isShort && styles.bar]}
          />
        </View>
      )}
    </View>
  );
}

/** Follows the floor's proportions. */
function getMinimapSize(floor: Floor, stageSize: Size): Size {
  const maxSize =
    Math.min(stageSize.width, stageSize.height) >= MIN_TABLET_STAGE_SIZE
      ? MINIMAP.tabletSize
      : MINIMAP.phoneSize;
  const bounds = getFloorBounds(floor);
  const aspect = bounds ? (bounds.maxX - bounds.minX) / (bounds.maxY - bounds.minY) : 1;
  return {
    width: clamp(maxSize * aspect, MINIMAP.minSize, maxSize),
    height: clamp(maxSize / aspect, MINIMAP.minSize, maxSize),
  };
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, pointerEvents: 'box-none' },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  tabsSlot: { flex: 1, alignItems: 'flex-start', paddingTop: SPACING.md, pointerEvents: 'box-none' },
  centered: { alignItems: 'center' },
  tabs: { ...SHADOWS.floating, maxWidth: '100%' },
  wideTabs: { width: TABS_WIDTH },
  walkColumn: { alignItems: 'flex-end', gap: SPACING.sm, paddingTop: SPACING.md, pointerEvents: 'box-none' },
  minimapCard: { ...SHADOWS.floating, borderRadius: RADII.medium, backgroundColor: COLORS.card },
  joystick: { position: 'absolute', left: JOYSTICK.edgeMargin, bottom: JOYSTICK.edgeMargin },
  barSlot: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  railSlot: {
    position: 'absolute',
    top: 0,
    right: SPACING.md,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toolbar: SHADOWS.floating,
  bar: { width: '100%', maxWidth: TOOLBAR.maxWidth },
});
