import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { DateTimeField } from "@/components/forms/date-time-field";
import { promptForNumber } from "@/components/forms/prompt-dialog";
import { Chip, ChipGroup } from "@/components/ui/chips";
import { Field } from "@/components/ui/field";
import { offsetInput } from "@/domain/forms";
import { pluralize } from "@/lib/format";
import { LIMITS } from "@/registry/limits";
import { SOUND_LABELS, SOUNDS, type Sound } from "@/registry/sounds";

const PRESET_OFFSETS = [60, 30, 14, 7, 3, 1, 0];

const earliestFirst = (offsets: readonly number[]): number[] =>
  [...new Set(offsets)].sort((left, right) => right - left);

export type ReminderField = "offsets" | "time" | "sound";

interface ReminderFieldsProps {
  offsets: readonly number[];
  time: string;
  sound: Sound;
  /** A change and not a list, since a second tap can come before the first is saved. */
  onOffsets(change: (offsets: number[]) => number[]): void;
  onTime(time: string): void;
  onSound(sound: Sound): void;
  /** What to show under a field. */
  notes?: Partial<Record<ReminderField, ReactNode>>;
}

export function ReminderFields({
  offsets,
  time,
  sound,
  onOffsets,
  onTime,
  onSound,
  notes,
}: ReminderFieldsProps): ReactElement {
  const [wasRefused, setRefused] = useState(false);
  const isFull = offsets.length >= LIMITS.offsetsPerDeadline;
  const add = (days: number): void =>
    onOffsets((latest) =>
      latest.length < LIMITS.offsetsPerDeadline ? earliestFirst([...latest, days]) : latest,
    );

  function ifRoom(choose: () => void): void {
    setRefused(isFull);
    if (!isFull) choose();
  }

  const promptForOther = (): void =>
    promptForNumber({
      title: "Other advance notice",
      label: "Days before the due date",
      confirmLabel: "Add",
      initial: "",
      schema: offsetInput,
      save: add,
    });

  return (
    <>
      <Field
        label="Advance notice"
        error={
          wasRefused && isFull
            ? `Choose at most ${LIMITS.offsetsPerDeadline}. Remove one first.`
            : undefined
        }
      >
        <View role="group" aria-label="Advance notice" className="flex-row flex-wrap gap-1.5">
          {earliestFirst([...PRESET_OFFSETS, ...offsets]).map((days) => (
            <Chip
              key={days}
              role="checkbox"
              label={days === 0 ? "On the day" : pluralize(days, "day")}
              isSelected={offsets.includes(days)}
              onPress={() =>
                offsets.includes(days)
                  ? onOffsets((latest) => latest.filter((other) => other !== days))
                  : ifRoom(() => add(days))
              }
            />
          ))}
          <Chip role="button" label="Other" icon={Plus} onPress={() => ifRoom(promptForOther)} />
        </View>
      </Field>
      {notes?.offsets}
      <DateTimeField isInline mode="time" label="Time of day" value={time} onChange={onTime} />
      {notes?.time}
      <ChipGroup
        isInline
        label="Sound"
        options={SOUNDS}
        labels={SOUND_LABELS}
        value={sound}
        onChange={onSound}
      />
      {notes?.sound}
    </>
  );
}
