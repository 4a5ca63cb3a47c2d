import type { PushSender } from '../../src/adapters/push-sender';

export class FakePushSender implements PushSender {
  private readonly pushesByToken = new Map();
  private readonly resultsByToken = new Map();

  async sendPush({ token }, push) {
    this.pushesByToken.set(token, [...this.listPushes(token), push]);
    const result = this.resultsByToken.get(token)?.shift() ?? { status: 'sent' };
    if (result instanceof Error) throw result;
    return result;
  }

  /** Sets the next results for token. Each is a PushResult, a promise of one, or an Error to throw. */
  prepareResults(token, ...results) {
    this.resultsByToken.set(token, results);
  }

  /** Includes the attempts that failed. */
  listPushes(token) {
    return this.pushesByToken.get(token) ?? [];
  }
}
