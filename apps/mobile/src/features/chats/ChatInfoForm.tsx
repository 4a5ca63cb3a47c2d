import {
  chatDescriptionSchema,
  type ChatPreview,
  chatTitleSchema,
  usernameSchema,
} from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { DiscardConfirmation } from '../../ui/form/DiscardConfirmation';
import { createOptionalFieldSchema } from '../../ui/form/optional-field';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';

const chatInfoSchema = z.object({
  title: chatTitleSchema,
  description: chatDescriptionSchema,
  username: createOptionalFieldSchema(usernameSchema),
});
export type ChatInfo = z.infer<typeof chatInfoSchema>;

interface ChatInfoFormProps {
  chat: Partial<ChatPreview>;
  submitLabel: string;
  onSubmit: (info: ChatInfo) => Promise<void>;
}

export function ChatInfoForm({ chat, submitLabel, onSubmit }: ChatInfoFormProps): ReactNode {
  const defaultValues = {
    title: chat.title ?? '',
    description: chat.description ?? '',
    username: chat.username ?? '',
  };
  const form = useAppForm({
    schema: chatInfoSchema,
    defaultValues,
    fieldByErrorCode: { username_taken: 'username' },
    onSubmit,
  });
  return (
    <>
      <TextField
        form={form}
        name="title"
        kind="text"
        label={t('chats.name')}
        invalidText={t('chats.invalidName')}
        autoFocus={!chat.id}
      />
      <TextField
        form={form}
        name="description"
        kind="paragraph"
        label={t('chats.description')}
        invalidText={t('chats.invalidDescription')}
      />
      {chat.type === 'channel' && (
        <TextField
          form={form}
          name="username"
          kind="username"
          label={t('chats.username')}
          invalidText={t('users.invalidUsername')}
          isLast
        />
      )}
      <SubmitButton form={form} label={submitLabel} />
      <DiscardConfirmation form={form} />
    </>
  );
}
