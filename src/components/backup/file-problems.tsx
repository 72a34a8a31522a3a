import { AppText } from "@/components/ui/app-text";
import { confirm } from "@/components/ui/dialog";
import { formatCount, pluralize } from "@/lib/format";
import type { FileProblem } from "@/services/backup/job";

const MAX_NAMED = 50;

/** Names the files, and asks whether to go on without them. */
export async function acceptProblems(
  problems: readonly FileProblem[],
  confirmLabel: string,
): Promise<boolean> {
  const named = problems.slice(0, MAX_NAMED).map(({ label, cause }) => `${label} is ${cause}.`);
  const rest =
    problems.length > MAX_NAMED ? [`And ${formatCount(problems.length - MAX_NAMED)} more.`] : [];
  return confirm({
    title: `${pluralize(problems.length, "file")} cannot be read`,
    body: (
      <>
        {[...named, ...rest].map((sentence, index) => (
          <AppText key={index} color="ink">
            {sentence}
          </AppText>
        ))}
        <AppText>Everything else is whole. Your data has not changed.</AppText>
      </>
    ),
    confirmLabel,
    variant: "primary",
  });
}
