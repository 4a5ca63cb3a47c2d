import {
  reportEndpoints,
  type ReportReason,
  reportReasonSchema,
  type ReportTargetType,
} from '@messenger/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { ActionSheet, type MenuAction, useWithConfirmation } from '../../ui/ActionSheet';
import { useOverlay } from '../../ui/OverlayProvider';

const ICON_BY_REASON: Record<ReportReason, LucideIcon> = {
  spam: MailWarning,
  harassment: MessageCircleWarning,
  violence: ShieldAlert,
  sexualContent: EyeOff,
  other: Ellipsis,
};

/** Returns the Report action, for a menu or a SectionRow. It asks for a reason, then for confirmation. */
export function useReport(targetType: ReportTargetType, targetId: string): MenuAction {
  const { api } = useClient();
  const { showToast } = useServices();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();

  async function sendReport(reason: ReportReason): Promise<void> {
    await api.sendRequest(reportEndpoints.createReport, { body: { targetType, targetId, reason } });
    showToast(t('reports.sent'), 'success');
  }

  function buildReasonAction(reason: ReportReason): MenuAction {
    const label = t(`reports.reasons.${reason}`);
    const { onPress } = withConfirmation(
      {
        icon: Flag,
        label: t('reports.send'),
        isDestructive: true,
        onPress: () => runAction(sendReport(reason)),
      },
      t('reports.confirmQuestion'),
      t('reports.confirmDescription', { reason: label }),
    );
    return { icon: ICON_BY_REASON[reason], label, onPress };
  }

  function showReasons(): void {
    showOverlay(
      <ActionSheet
        title={t(`reports.title.${targetType}`)}
        description={t('reports.reasonQuestion')}
        actions={reportReasonSchema.options.map(buildReasonAction)}
      />,
    );
  }

  return { icon: Flag, label: t('reports.report'), isDestructive: true, onPress: showReasons };
}
