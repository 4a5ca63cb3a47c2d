import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n/translate';
import { useOverlay } from './OverlayProvider';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

export interface MenuAction {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  /** Runs after the overlay is hidden, so it can show another one. */
  onPress: () => void;
}

/** `false` is an action that does not apply, as in `canEdit && editAction`. */
export type MenuActions = (MenuAction | false)[];

function MenuRow({ icon: Icon, label, isDestructive, onPress }: MenuAction): ReactNode {
  const { colors } = useTheme();
  const { hideOverlay } = useOverlay();
  function handlePress(): void {
    hideOverlay();
    onPress();
  }
  return (
    <Touchable feedback="highlight" onPress={handlePress} style={styles.row}>
      <Icon size={22} color={isDestructive ? colors.danger : colors.accent} />
      <Text color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MenuRows({ actions }: { actions: MenuActions }): ReactNode {
  return actions.map((action) => action && <MenuRow key={action.label} {...action} />);
}

type SheetText = Omit<SheetProps, 'children'>;

export function ActionSheet({ actions, ...text }: SheetText & { actions: MenuActions }): ReactNode {
  return (
    <Sheet {...text}>
      <MenuRows actions={actions} />
    </Sheet>
  );
}

export function ConfirmationSheet({ action, ...text }: SheetText & { action: MenuAction }): ReactNode {
  const { hideOverlay } = useOverlay();
  return (
    <ActionSheet
      {...text}
      actions={[action, { icon: X, label: t('general.cancel'), onPress: hideOverlay }]}
    />
  );
}

/** Returns a function that makes an action ask for confirmation before it runs. */
export function useWithConfirmation(): (
  action: MenuAction,
  title: string,
  description?: string,
) => MenuAction {
  const { showOverlay } = useOverlay();
  return (action, title, description) => ({
    ...action,
    onPress: () => showOverlay(<ConfirmationSheet title={title} description={description} action={action} />),
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 6,
  },
  label: { flex: 1 },
});
