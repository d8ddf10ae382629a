import { MAX_MESSAGE_LENGTH } from '@fishing-chart/core/api/messages';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import type { CancelTimer } from '../../../device/clock';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { radii, sizes, spacing, textStyles } from '../../../ui/theme';
import { useToaster } from '../../../ui/Toast';
import { createStyleHook, useTheme } from '../../../ui/useTheme';
import type { StoredConversation } from '../data/MessageCache';
import { SendSpotSheet } from './SendSpotSheet';

const DRAFT_SAVE_DELAY_MS = 400;

interface ComposerProps {
  conversation: StoredConversation;
  onDraftChange: (draft: string) => void;
}

/** Text that is stored whenever typing pauses. A pending write outlives the screen. */
function useDraft({ id, draft }: StoredConversation, onChange: (draft: string) => void) {
  const { clock } = useDeviceStores().device;
  const { cache } = useAccountStores().messages;
  const { showError } = useToaster();
  const [text, setText] = useState(draft);
  const cancelSaveRef = useRef<CancelTimer>(null);

  function changeText(newText: string): void {
    setText(newText);
    onChange(newText.trim());
    cancelSaveRef.current?.();
    cancelSaveRef.current = clock.setTimeout(
      () => void cache.saveDraft(id, newText.trim()).catch(showError),
      newText === '' ? 0 : DRAFT_SAVE_DELAY_MS,
    );
  }

  return { text, changeText };
}

export function Composer({ conversation, onDraftChange }: ComposerProps) {
  const styles = useStyles();
  const { colors, palette } = useTheme();
  const { outbox } = useAccountStores().messages;
  const { text, changeText } = useDraft(conversation, onDraftChange);
  const [isPickingSpot, setIsPickingSpot] = useState(false);
  const { length } = text.trim();

  // Cleared first, so that typing which continues during the write is not erased afterwards.
  async function sendText() {
    changeText('');
    try {
      await outbox.sendMessage(conversation.id, { kind: 'text', text });
    } catch (error) {
      changeText(text);
      throw error;
    }
  }

  return (
    <View style={styles.bar}>
      {length > MAX_MESSAGE_LENGTH && (
        <Text role="alert" variant="caption" color="danger" align="center">
          Use at most {MAX_MESSAGE_LENGTH} characters. This has {length}.
        </Text>
      )}
      <View style={styles.controls}>
        <IconButton icon={MapPinPlus} label="Send a spot" onPress={() => setIsPickingSpot(true)} />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={palette === 'night' ? 'dark' : 'light'}
          style={styles.input}
          value={text}
          onChangeText={changeText}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color="onAccent"
          style={styles.sendButton}
          disabled={length === 0 || length > MAX_MESSAGE_LENGTH}
          onPress={sendText}
        />
      </View>
      {isPickingSpot && (
        <SendSpotSheet conversation={conversation} onClose={() => setIsPickingSpot(false)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.target,
    maxHeight: 3 * sizes.target,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  sendButton: { backgroundColor: colors.accent },
}));
