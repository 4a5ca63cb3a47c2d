import type { LucideIcon } from 'lucide-react-native';
import Crop from 'lucide-react-native/icons/crop';
import Hd from 'lucide-react-native/icons/hd';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { Text } from '../../../ui/Text';
import { darkTheme } from '../../../ui/theme';
import { Touchable, type TouchableProps } from '../../../ui/Touchable';
import type { Tool } from './EditorCanvas';
import type { Quality } from './export-media';

interface ToolButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

function ToolButton({ icon: Icon, label, isActive, ...props }: ToolButtonProps): ReactNode {
  const color = isActive ? 'accent' : 'text';
  return (
    <Touchable aria-selected={isActive} {...props} style={[styles.button, isActive && styles.activeButton]}>
      <Icon size={22} color={darkTheme.colors[color]} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface EditorToolbarProps {
  tool: Tool | null;
  quality: Quality;
  onChangeTool: (tool: Tool | null) => void;
  onChangeQuality: (quality: Quality) => void;
  onRotate: () => void;
  onAddText: () => void;
}

export function EditorToolbar({ tool, quality, ...handlers }: EditorToolbarProps): ReactNode {
  const isHighQuality = quality === 'high';
  const toggleTool = (pressedTool: Tool): void =>
    handlers.onChangeTool(pressedTool === tool ? null : pressedTool);
  return (
    <View style={styles.toolbar}>
      <ToolButton
        icon={Crop}
        label={t('mediaEditor.crop')}
        isActive={tool === 'crop'}
        onPress={() => toggleTool('crop')}
      />
      <ToolButton icon={RotateCwSquare} label={t('mediaEditor.rotate')} onPress={handlers.onRotate} />
      <ToolButton
        icon={Pencil}
        label={t('mediaEditor.draw')}
        isActive={tool === 'draw'}
        onPress={() => toggleTool('draw')}
      />
      <ToolButton icon={Type} label={t('mediaEditor.text')} onPress={handlers.onAddText} />
      <ToolButton
        role="switch"
        aria-label={t('mediaEditor.highQuality')}
        aria-checked={isHighQuality}
        icon={Hd}
        label={t(`mediaEditor.quality.${quality}`)}
        isActive={isHighQuality}
        onPress={() => handlers.onChangeQuality(isHighQuality ? 'standard' : 'high')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: 4 },
  button: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 14,
  },
  activeButton: { backgroundColor: darkTheme.colors.accentTint },
});
