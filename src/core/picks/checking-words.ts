/** What a screen may claim about hills that have not all been checked. */

import type { ForecastProblem } from '@/core/forecast/loader/problem';
import { missingScoreMessage } from '@/core/forecast/wording';
import { counted, formatWhole } from '@/core/units';
import type { Coverage } from './coverage';

export interface Checking extends Coverage {
  problem: ForecastProblem | null;
  /** The head of the ranking could not change, so the loader is leaving old forecasts as they are. */
  isSettled: boolean;
}

export interface Progress {
  label: string;
  /** For a bar, while forecasts are on their way. */
  share?: number;
  advice?: string;
}

const isUnfinished = ({ missing, old, isSettled }: Checking): boolean =>
  missing > 0 || (old > 0 && !isSettled);

const outOf = (count: number, { total }: Checking): string =>
  `${formatWhole(count)} of ${counted(total, 'hill')}`;

export function progressOf(checking: Checking): Progress | undefined {
  const { total, saved, current, failed, problem } = checking;
  // A hill on its own says for itself what it lacks.
  if (total === 1) return undefined;
  if (!isUnfinished(checking)) {
    return failed > 0 ? { label: `Couldn’t check ${outOf(failed, checking)}` } : undefined;
  }
  if (problem && current === 0) {
    const isPartial = saved > 0 && saved < total;
    return isPartial ? { label: `Forecasts saved for ${outOf(saved, checking)}` } : undefined;
  }
  return {
    label: `Checked ${outOf(current, checking)}`,
    share: current / total,
    advice: problem ? undefined : 'Keep the app open to save hills for use with no signal.',
  };
}

export interface NoPicksWords {
  title: string;
  text: string;
  /** Some hills are unchecked, and will stay so unless the user asks. */
  offersCheck?: boolean;
}

/** Why a list is empty. That no hill scores enough is said only of current forecasts. */
export function noPicksWords(checking: Checking, minScore: number): NoPicksWords {
  const { total, saved, current, failed, problem } = checking;
  if (total === 0) {
    return { title: 'No hills match these filters', text: 'Try another area, height or list.' };
  }
  if (current === total) {
    return {
      title: `No hill here scores ${minScore} or more`,
      text: 'Try another day, or a lower minimum.',
    };
  }
  if (failed === total && !problem) {
    return {
      title: 'No current score for these hills',
      text: 'Their forecasts are missing or incomplete. Try another day, or no minimum.',
    };
  }
  const offersCheck = !problem && !isUnfinished(checking);
  if (current > 0) {
    const rest = counted(total - current, 'other');
    let text = `Still checking ${rest}.`;
    if (problem || current + failed === total) text = `${rest} could not be checked.`;
    else if (offersCheck) text = `${rest} scored less too, but over an hour ago.`;
    return { title: `No hill checked so far scores ${minScore} or more`, text, offersCheck };
  }
  return {
    title: offersCheck ? 'No current forecast for these hills' : missingScoreMessage(problem),
    text:
      saved > 0
        ? `The saved scores are all under ${minScore}, but they are old and may have changed.`
        : 'A minimum score hides hills with no forecast.',
    offersCheck,
  };
}
