import { requeueOutboxItem, type StoryItem } from '@messenger/client';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCodeText } from '../../../i18n/error-text';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { TextButton } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useOverlay } from '../../../ui/OverlayProvider';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, palette } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { StoryUploadRing } from '../StoryUploadRing';
import { ViewersSheet } from './ViewersSheet';

function StoryStatus({ story }: { story: StoryItem }): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const { showOverlay } = useOverlay();
  const { id, status, failureCode, viewCount = 0, likeCount = 0 } = story;

  if (failureCode) {
    return (
      <View style={styles.failure}>
        <Text role="alert" variant="footnote" color="danger" style={styles.failureText}>
          {getErrorCodeText(failureCode)}
        </Text>
        <TextButton label={t('stories.sendAgain')} onPress={() => runAction(requeueOutboxItem(client, id))} />
      </View>
    );
  }
  if (status === 'uploading') {
    return (
      <View style={styles.status}>
        <StoryUploadRing story={story} size={22} />
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
          {t('stories.posting')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable onPress={() => showOverlay(<ViewersSheet storyId={id} />)} style={styles.status}>
      <Eye size={22} color={palette.white} />
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
        {`${t('stories.viewCount', { count: viewCount })} · ${t('stories.likeCount', { count: likeCount })}`}
      </Text>
    </Touchable>
  );
}

export function AuthorFooter({ story }: { story: StoryItem }): ReactNode {
  return (
    <>
      <StoryStatus story={story} />
      <IconButton
        isPrimary
        icon={Plus}
        label={t('stories.addStory')}
        onPress={() => router.push('/stories/new')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 4,
  },
  text: { flex: 1 },
  failure: { flex: 1, alignItems: 'flex-start' },
  failureText: { paddingHorizontal: 8 },
});
