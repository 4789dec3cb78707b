import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { TutorialPointer } from '@/components/pages/tutorial/TutorialPointer';
import { RADII } from '@/constants/theme';
import type { SceneMode } from '@/rendering/scene/lighting';

type Props = {
  mode: SceneMode;
  onChange: (mode: SceneMode) => void;
  showsIcons?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ModeTabs({ mode, onChange, showsIcons = true, style }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, style]}>
      <SegmentedTabs<SceneMode>
        value={mode}
        options={[
          {
            value: 'dollhouse',
            label: t('viewer.modes.dollhouse'),
            icon: showsIcons ? 'cube-outline' : undefined,
          },
          { value: 'walk', label: t('viewer.modes.walk'), icon: showsIcons ? 'walk' : undefined },
        ]}
        onChange={onChange}
      />
      {mode === 'dollhouse' && <TutorialPointer taskIds={['walk', 'lookAround', 'passDoor']} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.medium },
});
