import {
  type Client,
  type MessageView,
  observeChat,
  observeMediaUri,
  observeSharedMedia,
} from '@messenger/client';
import type { Attachment } from '@messenger/protocol';
import {
  BehaviorSubject,
  combineLatest,
  distinctUntilChanged,
  filter,
  mergeMap,
  NEVER,
  type Observable,
  of,
  type Subscription,
  take,
  throwError,
} from 'rxjs';
import { getErrorText, isExpectedError } from '../../../i18n/error-text';
import { t } from '../../../i18n/translate';
import type { AudioPlayback } from '../../../platform/device-audio';
import type { AppServices } from '../../../shell/app-services';
import { runOutsideCall } from '../../calls/run-outside-call';
import { acquireAudioOutput } from '../exclusive-playback';

const RATE_STEP = 0.5;
const MAX_RATE = 2;

export interface VoiceState {
  message: MessageView;
  /** Also true while the file is being downloaded. */
  isPlaying: boolean;
  positionMs: number;
  rate: number;
}

type VoicePlayerDependencies = Pick<
  AppServices,
  'appLock' | 'audio' | 'calls' | 'isForeground' | 'reportError' | 'sessionManager' | 'showToast'
>;

/** Emits again when the file moves, as it does after its upload. A failed download is an error. */
function observeDownloadedUri(client: Client, attachment: Attachment): Observable<string> {
  return observeMediaUri(client, attachment, 'original', {
    autoDownload: true,
    downloadRequested: NEVER,
  }).pipe(
    mergeMap(({ uri, error }) => (error ? throwError(() => error) : of(uri))),
    filter(Boolean),
    distinctUntilChanged(),
  );
}

/** Plays the voice messages of a chat in order, whichever screen is open. */
export class VoicePlayer {
  /** null unless a message is playing or paused. */
  readonly state = new BehaviorSubject<VoiceState | null>(null);
  /** Open while state is not null. */
  private messagesSubscription?: Subscription;
  /** Open while isPlaying is true. */
  private playbackSubscription?: Subscription;
  private playback?: AudioPlayback;

  constructor(private readonly dependencies: VoicePlayerDependencies) {
    dependencies.sessionManager.client.subscribe(() => this.stopPlayback());
    dependencies.isForeground.subscribe((isForeground) => {
      if (!isForeground) this.pausePlayback();
    });
  }

  /** Replaces the current message, and keeps its rate. */
  playMessage(message: MessageView, positionMs = 0): void {
    const client = this.dependencies.sessionManager.client.value;
    const attachment = message.attachments?.[0];
    if (!client || !attachment) return;
    runOutsideCall(this.dependencies, () => {
      this.pausePlayback();
      this.state.next({ message, isPlaying: true, positionMs, rate: this.state.value?.rate ?? 1 });
      this.watchMessage(client, message);
      this.playbackSubscription = observeDownloadedUri(client, attachment).subscribe({
        next: (uri) => this.startNativePlayer(uri, () => this.playNextMessage(client, message)),
        error: (error: unknown) => this.handleError(error),
      });
      this.playbackSubscription.add(acquireAudioOutput(() => this.pausePlayback()));
    });
  }

  pausePlayback(): void {
    this.playbackSubscription?.unsubscribe();
    this.releaseNativePlayer();
    this.updateState({ isPlaying: false });
  }

  togglePlayback(): void {
    const state = this.state.value;
    if (state?.isPlaying) this.pausePlayback();
    else if (state) this.playMessage(state.message, state.positionMs);
  }

  stopPlayback(): void {
    this.releaseNativePlayer({ deactivatesSession: true });
    this.pausePlayback();
    this.messagesSubscription?.unsubscribe();
    this.state.next(null);
  }

  seekTo(positionMs: number): void {
    this.updateState({ positionMs });
    this.playback?.seekTo(positionMs);
  }

  selectNextRate(): void {
    if (!this.state.value) return;
    const rate = this.state.value.rate < MAX_RATE ? this.state.value.rate + RATE_STEP : 1;
    this.updateState({ rate });
    this.playback?.setRate(rate);
  }

  /** Stops playback when message is deleted or its hidden chat locks. */
  private watchMessage(client: Client, message: MessageView): void {
    this.messagesSubscription?.unsubscribe();
    this.messagesSubscription = combineLatest([
      observeSharedMedia(client, message.chatId, 'voice'),
      observeChat(client, message.chatId),
      this.dependencies.appLock.state,
    ]).subscribe({
      next: ([messages, chat, { areHiddenChatsLocked }]) => {
        const isAccessible = chat && !(chat.settings.isHidden && areHiddenChatsLocked);
        if (!isAccessible || !messages.some(({ id }) => id === message.id)) this.stopPlayback();
      },
      error: (error: unknown) => {
        this.stopPlayback();
        client.reportError(error);
      },
    });
  }

  private playNextMessage(client: Client, message: MessageView): void {
    const subscription = observeSharedMedia(client, message.chatId, 'voice')
      .pipe(take(1))
      .subscribe({
        next: (messages) => {
          const index = messages.findIndex(({ id }) => id === message.id);
          const nextMessage = messages.slice(index + 1).find(({ kind }) => kind === 'voice');
          if (index !== -1 && nextMessage) this.playMessage(nextMessage);
          else this.stopPlayback();
        },
        error: (error: unknown) => this.handleError(error),
      });
    this.playbackSubscription?.add(subscription);
  }

  private startNativePlayer(uri: string, onFinish: () => void): void {
    if (!this.state.value) return;
    this.releaseNativePlayer();
    this.playback = this.dependencies.audio.startPlayback(uri, {
      positionMs: this.state.value.positionMs,
      rate: this.state.value.rate,
      onProgress: (positionMs) => this.updateState({ positionMs }),
      onPause: () => this.pausePlayback(),
      onFinish,
      onError: (error) => this.handleError(error),
    });
  }

  private releaseNativePlayer(options?: { deactivatesSession: boolean }): void {
    this.playback?.releasePlayer(options);
    this.playback = undefined;
  }

  private handleError(error: unknown): void {
    const { reportError, showToast } = this.dependencies;
    this.pausePlayback();
    if (!isExpectedError(error)) reportError(error);
    showToast(isExpectedError(error) ? getErrorText(error) : t('recording.playbackFailed'), 'error');
  }

  private updateState(changes: Partial<VoiceState>): void {
    if (this.state.value) this.state.next({ ...this.state.value, ...changes });
  }
}
