import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Dialog, runOrAlert } from "@/components/ui/dialog";
import { showOverlay, type Close } from "@/components/ui/overlay-host";
import {
  formatItemCounts,
  setChosen,
  type MissingGroup,
  type MissingItem,
} from "@/domain/find-missing";
import { getVehicleLabel, getVehicleName } from "@/domain/household";
import { getErrorMessage } from "@/lib/errors";
import type { MissingOffer } from "@/store/add-missing";

import { MissingList } from "./missing-list";

const TITLE = "Add what is missing";
/** With more items than this, each vehicle starts folded. */
const MAX_UNFOLDED = 12;

function describeGroup({ vehicle, counterpart, items }: MissingGroup): string {
  const contents = formatItemCounts(items.filter(({ kind }) => kind !== "vehicle"));
  if (!counterpart) return `${getVehicleName(vehicle)}${contents && `, with ${contents}`}`;
  const reason = counterpart.id === vehicle.id ? "" : ", which has this plate now";
  return `${contents} for your ${getVehicleName(counterpart)}${reason}`;
}

interface MissingDialogProps {
  offer: MissingOffer;
  close: Close<readonly MissingItem[]>;
}

function MissingDialog({ offer, close }: MissingDialogProps): ReactElement {
  const { groups } = offer;
  const [damaged, setDamaged] = useState<readonly MissingItem[]>([]);
  const [checkStatus, setCheckStatus] = useState<string | null>("Looking for damaged files…");
  const all = [...groups.flatMap(({ items }) => items), ...damaged];
  const [chosen, updateChosen] = useState(() => new Set(all.map(({ key }) => key)));
  const chosenItems = all.filter(({ key }) => chosen.has(key));

  // Checking reads every file on the phone, so the list does not wait for it.
  useEffect(() => {
    const controller = new AbortController();
    offer.findDamaged(controller.signal).then(
      (found) => {
        setDamaged(found);
        updateChosen((keys) => setChosen(keys, found, found, true));
        setCheckStatus(null);
      },
      (error: unknown) => setCheckStatus(`Your files were not checked. ${getErrorMessage(error)}`),
    );
    return () => controller.abort();
  }, [offer]);

  const listProps = {
    chosen,
    initialRows: all.length <= MAX_UNFOLDED ? MAX_UNFOLDED : 0,
    onChange: (items: readonly MissingItem[], isChosen: boolean) =>
      updateChosen(setChosen(chosen, all, items, isChosen)),
  };
  const add = (): Promise<void> =>
    runOrAlert("This does not fit", async () => {
      offer.checkFits(chosenItems);
      close(chosenItems);
    });
  const isNothingMissing = all.length === 0 && checkStatus === null;

  return (
    <Dialog
      title={isNothingMissing ? "Nothing is missing" : TITLE}
      buttons={
        <>
          {all.length > 0 && (
            <Button label="Add" variant="primary" disabled={chosen.size === 0} onPress={add} />
          )}
          <Button label={isNothingMissing ? "OK" : "Cancel"} onPress={close} />
        </>
      }
    >
      {isNothingMissing && <AppText>You have all of its vehicles, deadlines and files.</AppText>}
      {all.length > 0 && <AppText>Everything that you have now stays as it is.</AppText>}
      {groups.length > 2 && (
        <View className="-my-2 items-start">
          <Button
            label={chosen.size > 0 ? "Untick all" : "Tick all"}
            variant="link"
            onPress={() => listProps.onChange(all, chosen.size === 0)}
          />
        </View>
      )}
      {groups.map((group) => (
        <MissingList
          key={group.vehicle.id}
          title={getVehicleLabel(group.counterpart ?? group.vehicle)}
          detail={describeGroup(group)}
          items={group.items}
          {...listProps}
        />
      ))}
      {damaged.length > 0 && (
        <MissingList
          title="Files to mend"
          detail={formatItemCounts(damaged)}
          items={damaged}
          {...listProps}
        />
      )}
      {checkStatus && <AppText variant="caption">{checkStatus}</AppText>}
    </Dialog>
  );
}

/** Gives no items if the owner backs out. */
export async function chooseMissing(offer: MissingOffer): Promise<readonly MissingItem[]> {
  const chosen = await showOverlay<readonly MissingItem[]>(TITLE, (close) => (
    <MissingDialog offer={offer} close={close} />
  ));
  return chosen ?? [];
}
