import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform, View } from "react-native";

import { showAlert } from "@/components/ui/dialog";
import { PickerField } from "@/components/ui/field";
import { formatDay } from "@/domain/calendar";
import { use24HourClock } from "@/hooks/use-24-hour-clock";
import { useStoreState } from "@/hooks/use-store";
import { getErrorMessage } from "@/lib/errors";
import { formatTime } from "@/lib/format";
import { mergeClasses } from "@/theme/merge-classes";

import type { DateTimeFieldProps } from "./date-time-field.types";

// The picker deals in instants. Holding it to GMT keeps the phone's zone out of days and times.
const noonOf = (day: string): Date => new Date(`${day}T12:00:00Z`);

export function DateTimeField({
  mode,
  value,
  onChange,
  latest,
  ...field
}: DateTimeFieldProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const [isExpanded, setExpanded] = useState(false);
  const isDate = mode === "date";
  const is24Hour = use24HourClock();
  const shown = value && (isDate ? formatDay(value) : formatTime(value));

  const picker = {
    mode,
    timeZoneName: "GMT",
    value: isDate ? noonOf(value || today) : new Date(`${today}T${value}:00Z`),
    maximumDate: latest ? new Date(`${latest}T23:59:59Z`) : undefined,
    onValueChange(_event: unknown, picked: Date): void {
      const iso = picked.toISOString();
      onChange(isDate ? iso.slice(0, 10) : iso.slice(11, 16));
    },
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        ...picker,
        is24Hour,
        onError: (error) => void showAlert("The picker did not open", getErrorMessage(error)),
      });
      return;
    }
    // iOS reports nothing when the day that it shows is accepted, so the field takes it now.
    if (!value) onChange(today);
    setExpanded(!isExpanded);
  }

  return (
    <PickerField
      {...field}
      value={shown}
      placeholder="Choose a date"
      icon={isDate ? Calendar : Clock}
      onPress={open}
    >
      {isExpanded && (
        // The picker has a fixed width of about 330 points, so it also takes the padding around it.
        <View className={mergeClasses("-mx-4 items-center", field.isInline && "w-full grow")}>
          <DateTimePicker {...picker} display={isDate ? "inline" : "spinner"} />
        </View>
      )}
    </PickerField>
  );
}
