import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { getLocalDate } from '@/domain/calendar';
import type { FinishedTimeEntry } from '@/domain/timeChanges';
import { isEditable } from '@/domain/timeEntries';
import { toTimeForm } from '@/domain/timeForm';
import { useConfirm } from '@/hooks/useConfirm';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTimeActions } from '@/hooks/useTimeActions';
import { useTimeEntries } from '@/hooks/useTimeEntries';
import type { ScreenProps } from '@/types/routes';

import EntryForm from './form/EntryForm';
import MissingEntry from './form/MissingEntry';
import { useEntryEditor } from './form/useEntryEditor';
import { useShowWeek } from './form/useShowWeek';
import { joinParts, useEntryLabels } from './useEntryLabels';

type EntryProps = { entry: FinishedTimeEntry };

export default function TimeEntryScreen({ route: { params } }: ScreenProps<'TimeEntry'>) {
  const entries = useTimeEntries(params.week);
  // The form compares its input with the entry as it was when the screen opened.
  const [entry] = useState(entries.find(({ id }) => id === params.entryId));

  return entry ? <StoredEntryForm entry={entry} /> : <MissingEntry />;
}

function StoredEntryForm({ entry }: EntryProps) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const { formatDayAndInterval, formatHours } = useEntryLabels();
  const { updateEntry, deleteEntry } = useTimeActions();
  const confirm = useConfirm();
  const showWeek = useShowWeek();
  const editor = useEntryEditor({
    // The status is part of the key, so that a locked entry never shows earlier unsaved input.
    draftKey: `timeEntry:${entry.id}:${entry.status}`,
    defaultValues: toTimeForm(entry, timeZone),
    original: entry,
  });

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('time.form.deleteTitle'),
      message: joinParts(formatDayAndInterval(entry), formatHours(entry.durationMin)),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await editor.commit(
      () => deleteEntry(entry),
      t('time.form.deleted'),
      () => showWeek(getLocalDate(entry.start, timeZone)),
    );
  }

  return (
    <EntryForm
      title={t('time.form.editTitle')}
      editor={editor}
      readOnly={!isEditable(entry)}
      onSave={(input) => updateEntry(entry, input)}
      onDelete={handleDelete}
      onSaved={() => showWeek(editor.state.fields.date)}
    >
      <StatusBanner entry={entry} />
    </EntryForm>
  );
}

function StatusBanner({ entry: { status, returnComment } }: EntryProps) {
  const { t } = useTranslation();
  const title = t(`time.statuses.${status}`);

  switch (status) {
    case 'draft':
      return null;
    case 'submitted':
      return (
        <Banner icon="lock-closed-outline" title={title} message={t('time.form.lockedSubmitted')} />
      );
    case 'approved':
      return <Banner tone="success" title={title} message={t('time.form.lockedApproved')} />;
    case 'returned':
      return (
        <Banner
          tone="error"
          icon="arrow-undo-outline"
          title={t('time.returned.formTitle')}
          message={t('time.returned.comment', { comment: returnComment })}
        />
      );
  }
}
