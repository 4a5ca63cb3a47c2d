import { updateChatSettings } from '@messenger/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, pressButton, waitUntil } from './app';
import { createConversation } from './chats';

export const TEST_PIN = '2580';
export const WRONG_PIN = '1111';

export async function enterPin(pin = TEST_PIN) {
  await waitUntil(() => screen.getByLabelText('0 digits entered'));
  for (const digit of pin) fireEvent.press(screen.getByText(digit));
}

/** Completes both steps of the screen that sets a PIN of four or five digits. */
export async function choosePin(pin = TEST_PIN) {
  await screen.findByText('Choose a PIN');
  await enterPin(pin);
  await pressButton('Continue');
  await enterPin(pin);
}

/** Moves the app to the background, and returns it to the foreground after durationMs. The wall clock stands still. */
export function simulateBackground({ services, security }, durationMs) {
  act(() => services.isForeground.next(false));
  security.timeSinceBootMs += durationMs;
  act(() => services.isForeground.next(true));
}

/** Navigates as a link or a notification does, once the navigator has mounted. */
export async function openPath(path) {
  await screen.findByText('Chats', { includeHiddenElements: true });
  act(() => router.push(path));
}

export async function openMenuItem(label) {
  await pressButton('Menu');
  await pressButton(label);
}

/** Launches the app as Alice, who has hidden her chat with Bob. The device has no PIN. */
export async function launchWithHiddenChat(server) {
  const conversation = await createConversation(server);
  await updateChatSettings(conversation.alice.client, conversation.chatId, { isHidden: true });
  return { ...conversation, ...(await launchApp(conversation.alice)) };
}
