import { StyleSheet, Switch, View } from 'react-native';
import { COLORS, SIZES } from '@/constants/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, so that the target is larger than the switch. */
export function SwitchRow({ title, isOn, onChange, ...props }: Props) {
  return (
    <ListRow
      {...props}
      role="switch"
      title={title}
      label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ true: COLORS.accent, false: COLORS.handle }}
            thumbColor={COLORS.card}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { minWidth: SIZES.touchTarget, alignItems: 'flex-end', pointerEvents: 'none' },
});
