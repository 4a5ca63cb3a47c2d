import { type MessageView, observeUsers } from '@messenger/client';
import { type CallSummary, isCallMissed } from '@messenger/protocol';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { filter, firstValueFrom, map } from 'rxjs';
import { formatDuration } from '../../i18n/format-media';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useTheme } from '../../ui/theme';
import { BubbleButton } from '../messages/bubble/BubbleButton';
import { isOutgoing, useBubbleColors } from '../messages/bubble/use-bubble-colors';
import { describeCall } from './call-summary';
import { useStartCall } from './use-start-call';

interface CallMessageProps {
  message: MessageView;
  call: CallSummary;
}

function CallIcon({ message, call }: CallMessageProps): ReactNode {
  const { danger } = useTheme().colors;
  const { accent } = useBubbleColors(message);
  if (isOutgoing(message)) return <PhoneOutgoing size={20} color={accent} />;
  return isCallMissed(call) ? (
    <PhoneMissed size={20} color={danger} />
  ) : (
    <PhoneIncoming size={20} color={accent} />
  );
}

export function CallMessage({ message, call }: CallMessageProps): ReactNode {
  const colors = useBubbleColors(message);
  const client = useClient();
  const runAction = useRunAction();
  const startCall = useStartCall();

  async function callPeer(): Promise<void> {
    const peerId = isOutgoing(message) ? call.calleeId : message.senderId;
    const peer = observeUsers(client, [peerId]).pipe(
      map((userById) => userById[peerId]),
      filter(Boolean),
    );
    startCall(await firstValueFrom(peer));
  }

  return (
    <BubbleButton
      accessibilityHint={t('calls.callBack')}
      onPress={() => runAction(callPeer())}
      style={styles.call}
    >
      <View style={[styles.icon, { backgroundColor: colors.accentTint }]}>
        <CallIcon message={message} call={call} />
      </View>
      <View style={styles.labels}>
        <Text variant="headline" style={{ color: colors.text }}>
          {describeCall(call, isOutgoing(message))}
        </Text>
        {call.durationMs !== undefined && (
          <Text variant="footnote" style={{ color: colors.secondaryText }}>
            {formatDuration(call.durationMs)}
          </Text>
        )}
      </View>
    </BubbleButton>
  );
}

const styles = StyleSheet.create({
  call: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_SIZE, paddingRight: 16 },
  icon: { padding: 10, borderRadius: 20 },
  labels: { flexShrink: 1 },
});
