import { useRef, useState } from 'react';

import { MAX_MESSAGE_LENGTH } from '@/constants/chat';
import { countCodePoints } from '@/domain/text';
import type { Conversation, MessageDraft } from '@/types/chat';
import type { LocalPhoto } from '@/types/photos';

import { useDraft } from './useDraft';
import { useRemovePhotos } from './usePhotos';
import { useUserServices } from './useServices';

/** The message that is being written. It survives leaving the screen and the app being killed. */
export function useMessageDraft({ id, title, orderId }: Conversation) {
  const { outbox } = useUserServices();
  const removePhotos = useRemovePhotos();
  const storedDraft = useDraft<MessageDraft>(`message:${id}`);
  const [draft, setDraft] = useState(storedDraft.initialValue ?? { text: '', photos: [] });
  // Photos are imported and sent in loops that outlive the render that started them.
  const latestDraft = useRef(draft);

  function updateDraft(changes: Partial<MessageDraft>): void {
    const updated = { ...latestDraft.current, ...changes };
    latestDraft.current = updated;
    setDraft(updated);
    if (updated.text === '' && updated.photos.length === 0) void storedDraft.clear();
    else storedDraft.save(updated);
  }

  function getOtherPhotos(photo: LocalPhoto | null): LocalPhoto[] {
    return latestDraft.current.photos.filter((other) => other.id !== photo?.id);
  }

  /** Queues one message per photo, with the text on the first. What is not queued stays. */
  async function sendMessages(): Promise<void> {
    const { text: draftText, photos } = latestDraft.current;
    for (const [index, photo] of (photos.length > 0 ? photos : [null]).entries()) {
      const sentText = index === 0 ? draftText : '';
      const text = sentText.trim() || null;
      const payload = { conversationId: id, conversationTitle: title, orderId, text, photo };
      await outbox.enqueue('chat.send', payload);
      // What the user typed during the write is the start of the next message.
      const currentText = latestDraft.current.text;
      const remainingText = currentText.startsWith(sentText)
        ? currentText.slice(sentText.length)
        : '';
      updateDraft({ text: remainingText, photos: getOtherPhotos(photo) });
    }
  }

  const textLength = countCodePoints(draft.text.trim());
  const isTooLong = textLength > MAX_MESSAGE_LENGTH;
  return {
    ...draft,
    textLength,
    isTooLong,
    canSend: !isTooLong && (textLength > 0 || draft.photos.length > 0),
    setText: (text: string) => updateDraft({ text }),
    addPhoto: (photo: LocalPhoto) => updateDraft({ photos: [...getOtherPhotos(photo), photo] }),
    removePhoto(photo: LocalPhoto) {
      updateDraft({ photos: getOtherPhotos(photo) });
      void removePhotos([photo]);
    },
    sendMessages,
  };
}
