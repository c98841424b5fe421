import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createQuantitySchema, createRequiredTextSchema } from '@/app/orders/fieldSchemas';
import { MAX_PROGRESS_NOTE_LENGTH } from '@/constants/orders';
import { formatQuantityInput } from '@/domain/quantity';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useUnsentItems } from '@/hooks/useOutbox';
import { useRemovePhotos } from '@/hooks/usePhotos';
import { useProgressActions } from '@/hooks/useProgress';
import type { ProgressEntry } from '@/types/orders';
import type { LocalPhoto } from '@/types/photos';
import type { OrderRoutes } from '@/types/routes/orders';

function excludePhotos(photos: LocalPhoto[], excludedPhotos: LocalPhoto[]): LocalPhoto[] {
  return photos.filter(({ id }) => !excludedPhotos.some((excluded) => excluded.id === id));
}

/** The form for a new entry, or for the entry of a refused outbox item. */
export function useProgressForm({
  orderId,
  orderTitle,
  refusedItemId,
}: OrderRoutes['AddProgress']) {
  const { t, i18n } = useTranslation();
  const { addProgress, replaceProgress } = useProgressActions();
  const removePhotoFiles = useRemovePhotos();
  const items = useUnsentItems(['progress.create']);
  const [refusedItem] = useState(() => items.find((item) => item.id === refusedItemId));
  const refusedEntry = refusedItem?.payload.entry;
  // These files belong to the outbox item until the form replaces it.
  const queuedPhotos = refusedItem?.payload.photos ?? [];

  const schema = z.object({
    note: createRequiredTextSchema(t, MAX_PROGRESS_NOTE_LENGTH),
    volumeM3: createQuantitySchema(t),
    areaHa: createQuantitySchema(t),
    photos: z.array(z.custom<LocalPhoto>()),
    isLocationEnabled: z.boolean(),
  });
  const { form, values, recordId, finishForm } = useDraftForm({
    draftKey: `progress:${refusedItemId ?? orderId}`,
    schema,
    initialValues: {
      note: refusedEntry?.note ?? '',
      volumeM3: formatQuantityInput(refusedEntry?.volumeM3 ?? null, i18n.language),
      areaHa: formatQuantityInput(refusedEntry?.areaHa ?? null, i18n.language),
      // The refusal may concern an uploaded photo, so all of them are uploaded again.
      photos: queuedPhotos.map((photo): LocalPhoto => ({ ...photo, url: null })),
      isLocationEnabled: true,
    },
    onDiscard: ({ photos }) => removePhotoFiles(excludePhotos(photos, queuedPhotos)),
  });

  function addPhoto(photo: LocalPhoto): void {
    form.setValue('photos', [...form.getValues('photos'), photo]);
  }

  function removePhoto(photo: LocalPhoto): void {
    form.setValue('photos', excludePhotos(form.getValues('photos'), [photo]));
    void removePhotoFiles(excludePhotos([photo], queuedPhotos));
  }

  /** A repaired entry keeps its id, time and location. */
  async function saveEntry(
    { note, volumeM3, areaHa, photos }: z.output<typeof schema>,
    location: ProgressEntry['location'],
  ): Promise<void> {
    const newEntry = { id: recordId, createdAt: new Date().toISOString(), location };
    const entry = { ...(refusedEntry ?? newEntry), note, volumeM3, areaHa };
    const payload = { orderId, orderTitle, entry, photos };
    await (refusedItem ? replaceProgress(refusedItem.id, payload) : addProgress(payload));
    await finishForm();
    await removePhotoFiles(excludePhotos(queuedPhotos, photos));
  }

  return { form, values, isNewEntry: !refusedItem, addPhoto, removePhoto, saveEntry };
}
