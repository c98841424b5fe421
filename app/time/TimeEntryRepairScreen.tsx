import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { findRepair, type Repair } from '@/domain/timeEdits';
import { isFinished } from '@/domain/timeEntries';
import { findRuleIssue, toStopForm, toTimeForm } from '@/domain/timeForm';
import { getStopValues } from '@/domain/timer';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTimeActions } from '@/hooks/useTimeActions';
import {
  usePendingTimeChanges,
  useStoredTimeEntries,
  useUnsentTimeItems,
} from '@/hooks/useTimeEntries';
import type { OutboxItem } from '@/types/outbox';
import type { ScreenProps } from '@/types/routes';

import EntryForm from './form/EntryForm';
import MissingEntry from './form/MissingEntry';
import { useEntryEditor } from './form/useEntryEditor';

type RepairFormProps = { item: OutboxItem<'time.change'>; repair: Repair };

export default function TimeEntryRepairScreen({
  route: { params },
}: ScreenProps<'TimeEntryRepair'>) {
  const storedEntries = useStoredTimeEntries(params.week);
  // Saving changes the outbox, and the form has to stay as it is while the screen closes.
  const [pendingChanges] = useState(usePendingTimeChanges());
  const [item] = useState(useUnsentTimeItems().find(({ id }) => id === params.itemId));
  const repair = useMemo(
    () => findRepair(params.itemId, storedEntries, pendingChanges),
    [params.itemId, storedEntries, pendingChanges],
  );

  return item && repair ? <RepairForm item={item} repair={repair} /> : <MissingEntry />;
}

function RepairForm({ item, repair }: RepairFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const { getCodeMessage } = useErrorMessage();
  const { repairEntry, repairAsSplit } = useTimeActions();
  const { entry, precedingEntries } = repair;
  const [defaultValues] = useState(() =>
    isFinished(entry)
      ? toTimeForm(entry, timeZone)
      : toStopForm(getStopValues(entry, Date.now()), entry.breakMin, timeZone),
  );
  const editor = useEntryEditor({
    draftKey: `timeEntryRepair:${item.id}`,
    defaultValues,
    original: entry,
    precedingEntries,
    validatesAtOnce: true,
    serverIssue: findRuleIssue(item.errorCode),
  });

  const { errorCode, payload } = item;
  const isNewEntry = payload.action === 'create' || payload.action === 'split';
  const hint = t(
    errorCode === 'timer_already_running' ? 'time.form.refusedTimerHint' : 'time.form.refusedHint',
  );
  // A broken time rule is shown beside its field; any other cause has no field.
  const cause =
    errorCode && !editor.state.hasErrors && !editor.isDirty ? getCodeMessage(errorCode) : undefined;

  return (
    <EntryForm
      title={t('time.form.editTitle')}
      editor={editor}
      onSave={(input) => repairEntry(item, repair, input)}
      onSplit={
        isNewEntry ? (workEntry, input) => repairAsSplit(repair, workEntry, input) : undefined
      }
      onSaved={navigation.goBack}
    >
      <Banner tone="error" title={cause ?? t('time.refused')} message={hint} />
    </EntryForm>
  );
}
