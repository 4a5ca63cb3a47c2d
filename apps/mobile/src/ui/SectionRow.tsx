import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Text } from './Text';
import { palette, useTheme } from './theme';
import { Touchable } from './Touchable';

interface RowLabelProps {
  icon: LucideIcon;
  iconColor?: string;
  label: string;
  /** Follows the label, or wraps below it when both do not fit on one line. */
  value?: string;
  isDestructive?: boolean;
}

function RowLabel({
  icon: Icon,
  iconColor = palette.blue,
  label,
  value,
  isDestructive,
}: RowLabelProps): ReactNode {
  return (
    <>
      <View style={[styles.iconTile, { backgroundColor: isDestructive ? palette.red : iconColor }]}>
        <Icon size={18} color={palette.white} />
      </View>
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </Text>
        {Boolean(value) && (
          <Text color="secondaryText" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

export function SectionRow({ onPress, ...labelProps }: RowLabelProps & { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      feedback="highlight"
      aria-label={labelProps.label}
      aria-valuetext={labelProps.value}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {!labelProps.isDestructive && (
        <ChevronRight size={18} color={colors.secondaryText} style={styles.chevron} />
      )}
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...labelProps
}: RowLabelProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={palette.white}
        trackColor={{ true: colors.success, false: colors.secondaryText }}
      />
    </View>
  );
}

/** A value with its caption, such as a username. */
export function ValueRow({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.valueRow}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Text>{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  valueRow: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  iconTile: { padding: 6, borderRadius: 8 },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  chevron: { marginLeft: -8, marginRight: -4 },
});
