import { type CallSignal, type IceServer, MAX_CANDIDATE_COUNT } from '@messenger/protocol';
import type { CallConnection, CallTransport } from './call-dependencies';

interface NegotiationListener {
  onLocalSignal: () => void;
  onConnectionChange: (isConnected: boolean) => void;
  onError: (error: unknown) => void;
}

/** Translates between signals and a CallConnection. Only the caller creates offers, so two offers never collide. */
export class CallNegotiation {
  readonly connection: CallConnection;
  localSignal: CallSignal | null = null;

  private generation = 0;
  /** null while the description of the current generation is being created. */
  private localSdp: string | null = null;
  private localCandidates: string[] = [];
  private peerGeneration = 0;
  private peerCandidateCount = 0;
  private queue = Promise.resolve();
  private isClosed = false;

  constructor(
    transport: CallTransport,
    private readonly listener: NegotiationListener,
  ) {
    this.connection = transport.createConnection({
      onConnectionChange: listener.onConnectionChange,
      onCandidate: (candidate) => {
        this.localCandidates = [...this.localCandidates, candidate].slice(0, MAX_CANDIDATE_COUNT);
        this.publishSignal();
      },
    });
  }

  createOffer(iceServers: IceServer[]): void {
    this.enqueueStep(() =>
      this.startGeneration(this.generation + 1, iceServers, () => this.connection.createOffer()),
    );
  }

  createAnswer(offer: CallSignal, iceServers: IceServer[]): void {
    this.enqueueStep(async () => {
      if (offer.generation <= this.peerGeneration) return;
      await this.startGeneration(offer.generation, iceServers, () => this.connection.createAnswer(offer.sdp));
      this.setPeerGeneration(offer.generation);
    });
  }

  acceptAnswer(answer: CallSignal): void {
    this.enqueueStep(async () => {
      if (answer.generation !== this.generation || answer.generation === this.peerGeneration) return;
      await this.connection.acceptAnswer(answer.sdp);
      this.setPeerGeneration(answer.generation);
    });
  }

  addCandidates({ generation, candidates }: CallSignal): void {
    this.enqueueStep(async () => {
      if (generation !== this.generation || generation !== this.peerGeneration) return;
      const newCandidates = candidates.slice(this.peerCandidateCount);
      this.peerCandidateCount += newCandidates.length;
      await Promise.all(newCandidates.map((candidate) => this.connection.addCandidate(candidate)));
    });
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }

  private enqueueStep(runStep: () => Promise<void>): void {
    this.queue = this.queue.then(() => (this.isClosed ? undefined : runStep())).catch(this.listener.onError);
  }

  private async startGeneration(
    generation: number,
    iceServers: IceServer[],
    createSdp: () => Promise<string>,
  ): Promise<void> {
    this.generation = generation;
    this.localSdp = null;
    this.localCandidates = [];
    this.connection.setIceServers(iceServers);
    this.localSdp = await createSdp();
    this.publishSignal();
  }

  private setPeerGeneration(generation: number): void {
    this.peerGeneration = generation;
    this.peerCandidateCount = 0;
  }

  private publishSignal(): void {
    if (this.localSdp === null) return;
    this.localSignal = { generation: this.generation, sdp: this.localSdp, candidates: this.localCandidates };
    this.listener.onLocalSignal();
  }
}
