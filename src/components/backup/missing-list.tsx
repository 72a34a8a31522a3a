import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import type { MissingItem } from "@/domain/find-missing";
import { formatCount } from "@/lib/format";

const ROWS_PER_STEP = 50;

interface MissingListProps {
  title: string;
  detail: string;
  items: readonly MissingItem[];
  initialRows: number;
  chosen: ReadonlySet<string>;
  onChange(items: readonly MissingItem[], isChosen: boolean): void;
}

/** One box for the whole group, which also stands for a missing vehicle, and one for each item. */
export function MissingList({
  title,
  detail,
  items,
  initialRows,
  chosen,
  onChange,
}: MissingListProps): ReactElement {
  const [shown, setShown] = useState(initialRows);
  const rows = items.filter(({ kind }) => kind !== "vehicle");
  const ticked = items.filter(({ key }) => chosen.has(key)).length;
  const more = Math.min(rows.length - shown, ROWS_PER_STEP);
  const moreLabel = shown === 0 ? "Choose among them" : `Show ${formatCount(more)} more`;
  return (
    <View className="rounded-card bg-raised px-3 py-1.5">
      <Checkbox
        label={title}
        detail={detail}
        isChecked={ticked === items.length || (ticked > 0 && "mixed")}
        onChange={(isChosen) => onChange(items, isChosen)}
      />
      <View className="pl-4">
        {rows.slice(0, shown).map((item) => (
          <Checkbox
            key={item.key}
            label={item.label}
            detail={item.detail}
            isChecked={chosen.has(item.key)}
            onChange={(isChosen) => onChange([item], isChosen)}
          />
        ))}
      </View>
      {more > 0 && (
        <View className="items-start pl-9">
          <Button
            label={moreLabel}
            accessibilityLabel={`${moreLabel}: ${title}`}
            variant="link"
            onPress={() => setShown(shown + more)}
          />
        </View>
      )}
    </View>
  );
}
