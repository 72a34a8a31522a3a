import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { DetailRow } from "@/components/ui/card";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { Tag } from "@/components/ui/tag";
import type { Tone } from "@/components/ui/tone";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { selectAutomaticStatus, type AutomaticStatus } from "@/store/backup-status";

import { SystemBackupSwitch } from "./system-backup-switch";
import { CHOOSE_FAILED, useBackupFailure } from "./use-backup-failure";

const STATUS_TAGS: Record<AutomaticStatus, [Tone, string]> = {
  running: ["neutral", "Backing up"],
  stopped: ["danger", "Stopped"],
  empty: ["neutral", "Waiting for a vehicle"],
  due: ["neutral", "Backs up within a minute"],
  incomplete: ["warning", "Some files left out"],
  current: ["success", "Up to date"],
};

function Status({ folderName }: { folderName?: string }): ReactElement {
  const [tone, status] = STATUS_TAGS[useStoreState(selectAutomaticStatus)];
  return (
    <DetailRow label="Automatic backup" detail={folderName}>
      <Tag tone={tone}>{status}</Tag>
    </DetailRow>
  );
}

function SystemFolder({ isOn }: { isOn: boolean }): ReactElement {
  const failure = useBackupFailure();
  return (
    <>
      <SystemBackupSwitch />
      {isOn && <Status />}
      {failure && <Callout {...failure} />}
    </>
  );
}

function ChosenFolder({ name }: { name: string }): ReactElement {
  const { automatic } = useAppStore().backups;
  const failure = useBackupFailure();

  async function turnOff(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Turn off automatic backup?",
      body: `The backups in “${name}” stay there, and no new ones are made.`,
      confirmLabel: "Turn it off",
    });
    if (isConfirmed) await runOrAlert("Automatic backup is still on", automatic.turnOff);
  }

  return (
    <>
      <Status folderName={name} />
      {failure && <Callout {...failure} />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Change folder"
          shape="pill"
          onPress={() => runOrAlert(CHOOSE_FAILED, automatic.chooseFolder)}
        />
        <Button
          label="Turn off"
          accessibilityLabel="Turn off automatic backup"
          shape="pill"
          onPress={turnOff}
        />
      </View>
    </>
  );
}

function ChooseFolder(): ReactElement {
  const { automatic } = useAppStore().backups;
  const failure = useBackupFailure();
  if (failure) return <Callout {...failure} />;
  if (!automatic.isSupported) {
    const cause =
      Platform.OS === "ios"
        ? "Expo Go cannot keep access to a folder"
        : "This browser cannot write to a folder";
    return (
      <AppText variant="caption">{`${cause}, so backups cannot be automatic here. The dashboard tells you when one is due.`}</AppText>
    );
  }
  return (
    <DetailRow label="Automatic backup" detail="After every change">
      <Button
        label="Choose folder"
        shape="pill"
        onPress={() => runOrAlert(CHOOSE_FAILED, automatic.chooseFolder)}
      />
    </DetailRow>
  );
}

export function AutomaticBackupRow(): ReactElement {
  const name = useStoreState((state) => state.local.backupFolder?.name);
  const { hasSystemFolder } = useAppStore().backups.automatic;
  const picked = name === undefined ? <ChooseFolder /> : <ChosenFolder name={name} />;
  return (
    <View className="gap-2 py-2">
      {hasSystemFolder ? <SystemFolder isOn={name !== undefined} /> : picked}
    </View>
  );
}
