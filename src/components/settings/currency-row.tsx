import Coins from "lucide-react-native/icons/coins";
import type { ReactElement } from "react";
import { z } from "zod";

import { promptForValue } from "@/components/forms/prompt-dialog";
import { runOrAlert } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/field";
import { MenuRow } from "@/components/ui/menu";
import { showOptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { useCurrency } from "@/hooks/use-currency";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatAmount } from "@/lib/format";
import { CURRENCY_CODES, CURRENCY_NAMES } from "@/registry/currencies";

const OTHER: SheetOption<string> = { value: "other", label: "Another currency…" };
const SAMPLE_AMOUNT = 1_250;

const currencyInput = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.includes(code), "Enter its three-letter code, such as AED.");

function getCurrencyLabel(code: string | null): string {
  if (!code) return "None";
  return code in CURRENCY_NAMES ? `${CURRENCY_NAMES[code]} (${code})` : code;
}

function promptForCurrency(save: (code: string) => Promise<void>): void {
  void promptForValue({
    title: "Another currency",
    confirmLabel: "Save",
    initial: "",
    schema: currencyInput,
    usesKeyboard: true,
    save,
    Input: ({ value, onChange, error, submit }) => (
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label="Currency code"
        error={error}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
    ),
  });
}

export function CurrencyRow(): ReactElement {
  const { settings } = useAppStore();
  const currency = useCurrency();
  const deviceCurrency = useStoreState((state) => state.locale.currency);
  const save = (code: string | null): Promise<void> => settings.edit({ currency: code });

  function openSheet(): void {
    const codes = new Set([currency, deviceCurrency, null, ...Object.keys(CURRENCY_NAMES)]);
    const options = [...codes].map((code) => ({
      value: code,
      label: getCurrencyLabel(code),
      detail: formatAmount(SAMPLE_AMOUNT, code),
    }));
    showOptionSheet("Currency", [...options, OTHER], currency, (code) => {
      if (code === OTHER.value) promptForCurrency(save);
      else void runOrAlert("Not saved", () => save(code));
    });
  }

  return (
    <MenuRow icon={Coins} label="Currency" value={getCurrencyLabel(currency)} onPress={openSheet} />
  );
}
