import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@campus-ride/domain/messages/schemas';
import { MessageInput } from '@campus-ride/ui/components/inputs/message-input';
import { Footer } from '@campus-ride/ui/layout/footer';
import { KeyboardResizeView } from '@campus-ride/ui/layout/keyboard-resize-view';
import { Screen } from '@campus-ride/ui/layout/screen';
import { screenPadding, spacing } from '@campus-ride/ui/theme/tokens';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ConnectionBanner } from '../connection/connection-banner';
import { DiscardChangesGuard } from '../forms/discard-changes-guard';
import { useVisibleEffect } from '../runtime/use-visible-effect';
import { MessageList } from './message-list';
import { PresetChips } from './preset-chips';
import type { ConversationId } from './queries';
import { useConversation } from './use-conversation';

interface ConversationScreenProps extends ConversationId {
  title: string;
  /** Identifies the other party. It scrolls with the messages, so that the keyboard leaves room for them. */
  peerCard?: ReactNode;
  presets: string[];
}

export function ConversationScreen({
  title,
  peerCard,
  presets,
  ...conversationId
}: ConversationScreenProps): ReactElement {
  const conversation = useConversation(conversationId);
  const [draft, setDraft] = useState('');
  const text = messageTextSchema.safeParse(draft).data;
  useVisibleEffect(conversation.markRead);

  function sendDraft(): void {
    if (text === undefined) return;
    conversation.sendMessage(text);
    setDraft('');
  }

  return (
    <KeyboardResizeView>
      <Screen navigation="back" title={title} isScrollable={false}>
        <MessageList conversation={conversation} peerCard={peerCard} />
        <Footer>
          <ConnectionBanner detail="Your messages will go when you’re back." />
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.presets}
            contentContainerStyle={styles.presetsContent}
          >
            <PresetChips presets={presets} conversation={conversation} />
          </ScrollView>
          <MessageInput
            value={draft}
            maxLength={MAX_MESSAGE_LENGTH}
            canSend={text !== undefined}
            onChangeText={setDraft}
            onSend={sendDraft}
          />
        </Footer>
        <DiscardChangesGuard hasChanges={text !== undefined} />
      </Screen>
    </KeyboardResizeView>
  );
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: -screenPadding },
  presetsContent: { gap: spacing.sm, paddingHorizontal: screenPadding },
});
