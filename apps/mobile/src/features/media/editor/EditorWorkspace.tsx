import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import { RED, WHITE } from './drawing-colors';
import type { Brush } from './DrawingSurface';
import type { EditorSession } from './editor-session';
import { EditorCanvas, type Tool } from './EditorCanvas';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { applyChange, type Edits, getNextRotation, type LabelContent, undoChange } from './edits';
import { LabelInput } from './LabelInput';
import { setLabelContent } from './labels';
import { MediaStrip } from './MediaStrip';
import { BrushOptions, CropOptions, THIN_BRUSH_WIDTH } from './ToolOptions';

interface EditorWorkspaceProps {
  session: EditorSession;
  hasChanges: boolean;
  /** False once the user has submitted or discarded the media, so that the route can be removed. */
  isEditing: boolean;
  footer: ReactNode;
  onClose: () => void;
}

/** The canvas and the tools, for a session that has at least one item. */
export function EditorWorkspace({
  session,
  hasChanges,
  isEditing,
  footer,
  onClose,
}: EditorWorkspaceProps): ReactNode {
  const { measureText } = useServices().mediaProcessor;
  const items = useSubjectValue(session.items);
  const quality = useSubjectValue(session.quality);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [tool, setTool] = useState<Tool | null>(null);
  const [brush, setBrush] = useState<Brush>({ color: RED, width: THIN_BRUSH_WIDTH });
  const [labelDraft, setLabelDraft] = useState<{ index: number; content: LabelContent } | null>(null);

  const item = items[selectedIndex];
  if (!item) {
    throw new Error(`selectedIndex ${selectedIndex} is out of range: the session has ${items.length} items`);
  }
  const { source, history } = item;
  const { edits } = history;

  function changeEdits(change: Partial<Edits>): void {
    session.setHistory(selectedIndex, applyChange(history, change));
  }

  function openLabel(index: number): void {
    const { text, color } = edits.labels[index] ?? { text: '', color: WHITE };
    setTool(null);
    setLabelDraft({ index, content: { text, color } });
  }

  function saveLabel(index: number, content: LabelContent): void {
    changeEdits({ labels: setLabelContent(edits, index, content, measureText) });
    setLabelDraft(null);
  }

  usePreventRemove(isEditing && (hasChanges || tool !== null || labelDraft !== null), () => {
    if (labelDraft) saveLabel(labelDraft.index, labelDraft.content);
    else if (tool) setTool(null);
    else onClose();
  });

  const controls = (
    <>
      {tool === 'crop' && (
        <CropOptions source={source} edits={edits} onChange={(crop) => changeEdits({ crop })} />
      )}
      {tool === 'draw' && <BrushOptions brush={brush} onChange={setBrush} />}
      {!tool && items.length > 1 && (
        <MediaStrip items={items} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      )}
      <EditorToolbar
        tool={tool}
        quality={quality}
        onChangeTool={setTool}
        onChangeQuality={(newQuality) => session.setQuality(newQuality)}
        onRotate={() => changeEdits({ rotation: getNextRotation(edits.rotation) })}
        onAddText={() => openLabel(edits.labels.length)}
      />
    </>
  );

  return (
    <>
      <View aria-hidden={labelDraft !== null} style={styles.workspace}>
        <EditorHeader
          onClose={onClose}
          onUndo={history.previous ? () => session.setHistory(selectedIndex, undoChange(history)) : undefined}
          onDone={tool ? () => setTool(null) : undefined}
        />
        <EditorCanvas
          source={source}
          edits={edits}
          tool={tool}
          brush={brush}
          onChange={changeEdits}
          onPressLabel={openLabel}
        />
        {!labelDraft && !isKeyboardVisible && controls}
        {!labelDraft && footer}
      </View>
      {labelDraft && (
        <LabelInput
          content={labelDraft.content}
          onChange={(content) => setLabelDraft({ ...labelDraft, content })}
          onSubmit={(content) => saveLabel(labelDraft.index, content)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ workspace: { flex: 1 } });
