import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CARD_CLASSES } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
import { IconTile } from "@/components/ui/icon";
import { TONES } from "@/components/ui/tone";
import { Touchable } from "@/components/ui/touchable";
import { getDeadlineStatus } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import { COMPULSORY_TYPES, DEADLINE_TYPE_LABELS } from "@/registry/deadline-types";
import type { Deadline } from "@/schema/current";
import { mergeClasses } from "@/theme/merge-classes";

import { DEADLINE_HUES, DEADLINE_ICONS } from "./deadline-icons";

const TILE_WIDTH = 100;

function NextDate({ deadline }: { deadline: Deadline }): ReactElement {
  const today = useStoreState((state) => state.today);
  const { tone, label } = getDeadlineStatus(deadline, today);
  return (
    <>
      <AppText variant="tag" color="ink">
        {formatDay(deadline.dueDate)}
      </AppText>
      <AppText variant="caption" color={TONES[tone].color}>
        {label}
      </AppText>
    </>
  );
}

interface StatusTilesProps {
  vehicleId: string;
  /** The vehicle's open deadlines, in date order. */
  open: readonly Deadline[];
}

/** The three dates that keep a vehicle on the road. */
export function StatusTiles({ vehicleId, open }: StatusTilesProps): ReactElement {
  return (
    <Columns minWidth={TILE_WIDTH}>
      {COMPULSORY_TYPES.map((type) => {
        const next = open.find((deadline) => deadline.type === type);
        return (
          <Touchable
            key={type}
            className={mergeClasses(
              CARD_CLASSES,
              "grow flex-row flex-wrap content-start items-center gap-x-3 gap-y-2 p-2.5",
            )}
            onPress={() => (next ? goTo.deadline(next.id) : goTo.newDeadline(vehicleId, type))}
          >
            <IconTile icon={DEADLINE_ICONS[type]} hue={DEADLINE_HUES[type]} />
            <View className="min-w-16 max-w-full gap-0.5">
              <AppText variant="caption" color="ink-soft">
                {DEADLINE_TYPE_LABELS[type]}
              </AppText>
              {next ? (
                <NextDate deadline={next} />
              ) : (
                <AppText variant="tag" color="accent">
                  Add date
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </Columns>
  );
}
