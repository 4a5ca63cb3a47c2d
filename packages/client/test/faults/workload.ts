import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chatEndpoints } from '@messenger/protocol';
import { createTestUser, TEST_PASSWORD } from '@messenger/server/test/support/test-users';
import { DeviceKilledError, DeviceProcess } from './device-process';
import { TcpProxy } from './tcp-proxy';

/** Three users on four devices, who write in two direct chats and one group. It records what they queued. */
export class Workload {
  readonly devices = [];
  /** Each chat is `{ id, devices }`. */
  readonly chats = [];
  /** `{ device, chatId, text, checksum }` of each message that a client confirmed as queued, in that order. */
  readonly queuedMessages = [];
  /** The texts whose client was killed before it confirmed them. Each may be stored once or not at all. */
  readonly unconfirmedTexts = new Set();
  private readonly attemptCountByDevice = new Map();

  async start(nodes) {
    const [first, second, third] = await Promise.all(
      Array.from({ length: 3 }, () => createTestUser(nodes[0])),
    );
    const deviceUsers = [first, first, second, third];
    const ports = nodes.map((node) => node.port);
    for (const index of deviceUsers.keys()) {
      const proxy = new TcpProxy(index % 2 === 0 ? ports : ports.toReversed());
      this.devices.push(new DeviceProcess(await proxy.start()));
    }
    for (const members of [
      [first, second],
      [second, third],
      [first, second, third],
    ]) {
      const fields = members.length === 2 ? { type: 'direct' } : { type: 'group', title: 'Group' };
      const body = { ...fields, memberIds: members.slice(1).map((member) => member.id) };
      const { chat } = await members[0].callEndpoint(chatEndpoints.createChat, { body });
      const devices = this.devices.filter((_device, index) => members.includes(deviceUsers[index]));
      this.chats.push({ id: chat.id, devices });
    }
    await Promise.all(
      this.devices.map((device, index) =>
        device.runCommand('signIn', { login: deviceUsers[index].email, password: TEST_PASSWORD }),
      ),
    );
  }

  /** All devices queue texts concurrently, until they have confirmed at least messageCount together. */
  async queueTexts(messageCount) {
    await Promise.all(
      this.devices.map(async (device) => {
        let confirmedCount = 0;
        while (confirmedCount < messageCount / this.devices.length) {
          if (await this.queueMessage(device)) confirmedCount += 1;
        }
      }),
    );
  }

  async queueFile(device, sizeBytes) {
    const content = createHash('shake256', { outputLength: sizeBytes }).update(String(sizeBytes)).digest();
    const filePath = join(device.directory, 'upload.bin');
    await writeFile(filePath, content);
    await this.queueMessage(device, {
      filePath,
      checksum: createHash('sha256').update(content).digest('hex'),
    });
  }

  async close() {
    await Promise.all(this.devices.map((device) => device.close()));
  }

  /** Returns whether the client confirmed the message. */
  private async queueMessage(device, { filePath, checksum } = {}) {
    const messageIndex = this.attemptCountByDevice.get(device) ?? 0;
    this.attemptCountByDevice.set(device, messageIndex + 1);
    const chats = this.chats.filter((chat) => chat.devices.includes(device));
    const chatId = chats[messageIndex % chats.length].id;
    const text = `device ${this.devices.indexOf(device)} message ${messageIndex}`;
    try {
      await device.runCommand('queueMessage', { chatId, text, filePath });
      this.queuedMessages.push({ device, chatId, text, checksum });
      return true;
    } catch (error) {
      if (!(error instanceof DeviceKilledError)) throw error;
      this.unconfirmedTexts.add(text);
      return false;
    }
  }
}
