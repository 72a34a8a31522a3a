import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { AttachmentEditor } from "@/components/attachments/attachment-editor";
import { FormScreen, type NavigateAway } from "@/components/forms/form-screen";
import { useFormFiles } from "@/components/forms/use-form-files";
import { showToast } from "@/components/ui/toast";
import { formatDay } from "@/domain/calendar";
import { selectAttachments } from "@/domain/documents";
import { getChangedFields } from "@/domain/edits";
import {
  createDeadlineSchema,
  type DeadlineFormData,
  type DeadlineFormValues,
} from "@/domain/forms";
import { getDeadlineName } from "@/domain/household";
import { useDraft } from "@/hooks/use-draft";
import { useAppStore } from "@/hooks/use-store";
import { indexById } from "@/lib/collections";
import { DEVICE_LOCALE, pluralize } from "@/lib/format";
import { goBack, returnToTabs } from "@/navigation/routes";
import { LIMITS } from "@/registry/limits";
import type { Household } from "@/schema/current";

import { DeadlineInputs } from "./deadline-inputs";
import { getDefaultValues, type DeadlineFormParams } from "./default-values";
import { ReminderInputs } from "./reminder-inputs";

interface DeadlineFormProps {
  household: Household;
  params: DeadlineFormParams;
}

export function DeadlineForm({ household, params }: DeadlineFormProps): ReactElement {
  const { records, reminders, undo } = useAppStore();
  const original = indexById(household.deadlines).get(params.id);
  const previous = indexById(household.deadlines).get(params.after);
  const basis = original ?? previous;
  const draft = useDraft("/deadline/edit");
  const form = useForm<DeadlineFormValues, unknown, DeadlineFormData>({
    resolver: zodResolver(createDeadlineSchema(household, DEVICE_LOCALE, basis)),
    defaultValues: { ...getDefaultValues(household, params), ...draft?.values },
  });
  const removedIds = useWatch({ control: form.control, name: "removedAttachmentIds" });
  const saved = selectAttachments(household, params.id);
  const files = useFormFiles({
    draft,
    describeForm: () => ({ pathname: "/deadline/edit", params, values: { ...form.getValues() } }),
    holds: LIMITS.filesPerRecord - saved.length + removedIds.length,
  });

  async function save({
    removedAttachmentIds,
    otherVehicleIds = [],
    ...fields
  }: DeadlineFormData): Promise<NavigateAway> {
    const { added } = files;
    const others = otherVehicleIds.filter((id) => id !== fields.vehicleId);
    if (original) {
      await records.editDeadline(original.id, getChangedFields<typeof fields>(original, fields), {
        added,
        removedIds: removedAttachmentIds,
      });
    } else {
      const add = (): Promise<string> =>
        records.addDeadline({ ...fields, previousDeadlineId: previous?.id ?? null }, added, others);
      await (previous ? undo.offer(`Renewed for ${formatDay(fields.dueDate)}`, add) : add());
    }
    if (!previous) {
      showToast(
        others.length > 0 ? `${pluralize(others.length + 1, "deadline")} saved` : "Deadline saved",
      );
    }
    void reminders.askOnce();
    return previous ? returnToTabs : goBack;
  }

  return (
    <FormScreen
      title={original ? "Edit deadline" : previous ? "Next deadline" : "New deadline"}
      caption={basis && getDeadlineName(household, basis)}
      form={form}
      hasUnsavedWork={files.added.length > 0 || previous !== undefined || draft !== null}
      save={save}
    >
      <DeadlineInputs form={form} previous={previous} isNew={!basis} />
      <ReminderInputs form={form} id={params.id} />
      <AttachmentEditor
        saved={saved}
        removedIds={removedIds}
        files={files}
        onRemovedIds={(ids) => form.setValue("removedAttachmentIds", ids, { shouldDirty: true })}
      />
    </FormScreen>
  );
}
