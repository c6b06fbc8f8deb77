import { Chip } from '@campus-ride/ui/components/buttons/chip';
import type { ReactElement } from 'react';
import type { Conversation } from './use-conversation';

/** A chip sends its text with one tap. It is then disabled until the next message, so a double tap sends it once. */
export function PresetChips({
  presets,
  conversation,
}: {
  presets: string[];
  conversation: Conversation;
}): ReactElement[] {
  const lastMessage = conversation.messages.at(-1);

  return presets.map((text) => (
    <Chip
      key={text}
      label={text}
      accessibilityLabel={`Send: ${text}`}
      isDisabled={lastMessage?.isOwn === true && lastMessage.text === text}
      onPress={() => conversation.sendMessage(text)}
    />
  ));
}
