import type { ClientDependencies } from '@messenger/client';

export type ToastKind = 'success' | 'error';

/** The parts of the device that the preview and the tests replace. Every other library is imported directly. */
export interface AppDependencies extends ClientDependencies {
  showToast: (text: string, kind: ToastKind) => void;
}
