import type { LocalMedia } from '@messenger/client';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useContext, useEffect, useEffectEvent, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useRunAction } from '../../../shell/use-run-action';
import { useSubjectValue } from '../../../store/use-observable';
import { useWithConfirmation } from '../../../ui/ActionSheet';
import { IsCoveredContext } from '../../../ui/covered-context';
import { EdgeBackGesture } from '../../../ui/EdgeBackGesture';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { OverlayProvider } from '../../../ui/OverlayProvider';
import { Screen } from '../../../ui/Screen';
import { darkTheme, ThemeContext } from '../../../ui/theme';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorWorkspace } from './EditorWorkspace';
import { hasEdits } from './edits';
import { useEditorSession } from './use-editor-session';

interface MediaEditorProps {
  /** Photos and videos. The editor imports them, and on unmount discards those that are not queued. */
  media: LocalMedia[];
  /** Without it, there is no caption field. */
  initialCaption?: string;
  submitLabel: string;
  /** If it rejects, the editor shows the error and keeps the edits. */
  onSubmit: (media: LocalMedia[], caption: string) => Promise<void>;
  onCancel: () => void;
}

function EditorContent({
  media,
  initialCaption,
  submitLabel,
  onSubmit,
  onCancel,
}: MediaEditorProps): ReactNode {
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const { session, isLoading } = useEditorSession(media);
  const items = useSubjectValue(session.items);
  const [caption, setCaption] = useState(initialCaption);
  const [status, setStatus] = useState<'editing' | 'submitting' | 'submitted' | 'discarded'>('editing');

  // A later step, such as a story's audience, covers the editor. Editing resumes when the user returns from it.
  const isCovered = useContext(IsCoveredContext);
  const [wasCovered, setWasCovered] = useState(isCovered);
  if (isCovered !== wasCovered) {
    setWasCovered(isCovered);
    if (!isCovered && status === 'submitted') setStatus('editing');
  }

  // onCancel navigates, so it runs after the render that stops preventing the route's removal.
  const handleDiscard = useEffectEvent(onCancel);
  useEffect(() => {
    if (status === 'discarded') handleDiscard();
  }, [status]);

  async function submitMedia(): Promise<void> {
    setStatus('submitting');
    try {
      await session.submitItems((editedMedia) => onSubmit(editedMedia, caption ?? ''));
      setStatus('submitted');
    } catch (error) {
      setStatus('editing');
      throw error;
    }
  }

  if (items.length === 0) {
    return (
      <>
        <EditorHeader onClose={onCancel} />
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={ImageOff}
            title={t('mediaEditor.cannotOpen')}
            action={{ label: t('general.back'), onPress: onCancel }}
          />
        )}
      </>
    );
  }

  const hasChanges =
    caption !== initialCaption || items.some(({ history, source }) => hasEdits(history.edits, source));
  const discardAction = {
    icon: Trash,
    label: t('mediaEditor.discard'),
    isDestructive: true,
    onPress: () => setStatus('discarded'),
  };

  function closeEditor(): void {
    // A submission cannot be cancelled, so "Discard" would still send the media.
    if (status === 'submitting') return;
    if (hasChanges) withConfirmation(discardAction, t('mediaEditor.discardTitle')).onPress();
    else setStatus('discarded');
  }

  const footer = (
    <EditorFooter
      caption={caption}
      submitLabel={submitLabel}
      isBusy={isLoading || status === 'submitting'}
      onChangeCaption={setCaption}
      onSubmit={() => runAction(submitMedia())}
    />
  );
  return (
    <EditorWorkspace
      session={session}
      hasChanges={hasChanges}
      isEditing={status === 'editing'}
      footer={footer}
      onClose={closeEditor}
    />
  );
}

/** A full-screen editor, dark in both themes. It must be rendered inside a route, whose back action it guards. */
export function MediaEditor(props: MediaEditorProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      <EdgeBackGesture />
      {isFocused && <StatusBar style="light" />}
      <OverlayProvider>
        <Screen>
          <EditorContent {...props} />
        </Screen>
      </OverlayProvider>
    </ThemeContext>
  );
}
