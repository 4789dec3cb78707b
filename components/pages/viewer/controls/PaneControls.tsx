import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PanelScrollView } from '@/components/layout/PanelScrollView';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { MaterialPanel } from '../materials/MaterialPanel';
import { JOYSTICK } from '../viewerStyle';
import { DollhouseToolbar } from './DollhouseToolbar';
import { FloorMap } from './FloorMap';
import { Joystick } from './Joystick';
import { Minimap } from './Minimap';
import { ModeTabs } from './ModeTabs';
import type { ControlsProps } from './types';
import { WalkButtons } from './WalkButtons';

/** The controls on the second pane of a spanned dual screen, which leave the first to the scene. */
export function PaneControls({ isStacked, ...props }: ControlsProps & { isStacked: boolean }) {
  const { content, materialSelector, onModeChange } = props;
  return (
    <View style={styles.pane}>
      <ModeTabs mode={content.mode} onChange={onModeChange} style={styles.tabs} />
      {materialSelector.target ? (
        <PanelScrollView>
          <MaterialPanel target={materialSelector.target} selector={materialSelector} />
        </PanelScrollView>
      ) : content.mode === 'walk' ? (
        <WalkPane {...props} isStacked={isStacked} />
      ) : (
        <DollhousePane {...props} />
      )}
    </View>
  );
}

function DollhousePane(props: ControlsProps) {
  const { t } = useTranslation();
  const { activeFloor } = props.content;
  return (
    <View style={styles.body}>
      <FloorMap
        floor={activeFloor}
        label={t('viewer.materials.map')}
        showsLabels
        onRoomPress={(roomId) => props.materialSelector.selectRoom(roomId, activeFloor.id)}
        style={styles.map}
      />
      <DollhouseToolbar {...props} />
    </View>
  );
}

function WalkPane({ isStacked, ...props }: ControlsProps & { isStacked: boolean }) {
  return (
    <View style={[styles.body, isStacked && styles.wideBody]}>
      <Minimap
        controller={props.controller}
        floor={props.content.activeFloor}
        showsLabels
        style={styles.map}
      />
      <View style={[styles.walkControls, isStacked && styles.walkControlsColumn]}>
        <Joystick controller={props.controller} style={styles.joystick} />
        <View style={styles.buttons}>
          <WalkButtons {...props} variant="tonal" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACING.md },
  tabs: { marginHorizontal: SPACING.lg },
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  wideBody: { flexDirection: 'row-reverse' },
  map: { flex: 1, borderRadius: RADII.medium, backgroundColor: COLORS.page },
  walkControls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: JOYSTICK.edgeMargin - SPACING.lg,
  },
  walkControlsColumn: { flexDirection: 'column-reverse' },
  joystick: { backgroundColor: COLORS.primary },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
