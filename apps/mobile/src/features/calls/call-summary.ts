import type { CallSummary } from '@messenger/protocol';
import { t } from '../../i18n/translate';

export function describeCall({ state }: CallSummary, isOutgoing: boolean): string {
  return t(`calls.${isOutgoing ? 'outgoing' : 'incoming'}.${state}`);
}
