import { Copy } from "@/components/ui/copy";
import { confirm } from "@/components/ui/dialog";
import { countOf, formatCount } from "@/lib/format";
import type { FileProblem } from "@/services/backup/job";

const MOST_NAMED = 50;

/** Names the files, and asks whether to go on without them. With none, it asks nothing. */
export async function acceptProblems(
  problems: readonly FileProblem[],
  action: string,
): Promise<boolean> {
  if (problems.length === 0) return true;
  const named = problems.slice(0, MOST_NAMED).map(({ label, cause }) => `${label} is ${cause}.`);
  const rest =
    problems.length > MOST_NAMED ? [`And ${formatCount(problems.length - MOST_NAMED)} more.`] : [];
  return confirm({
    title: `${countOf(problems.length, "file")} cannot be read`,
    body: (
      <>
        {[...named, ...rest].map((sentence, index) => (
          <Copy key={index} colour="ink">
            {sentence}
          </Copy>
        ))}
        <Copy>Everything else is whole. Your data has not changed.</Copy>
      </>
    ),
    action,
    look: "main",
  });
}
