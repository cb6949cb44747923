import { getDepositStage } from '../../utils/deposits';
import { foldText } from '../../utils/search';

/** The stages that holders see, with the mark of each. */
export const STAGES = {
  upcoming: { icon: 'calendar', tone: 'navy' },
  available: { icon: 'download', tone: 'pending' },
  collected: { icon: 'check', tone: 'success' },
  expired: { icon: 'x', tone: 'neutral' },
};

const hasAvailableDeposit = ({ deposits }) =>
  deposits.some(({ stage }) => stage === 'available');

/**
 * Groups deposits by program, newest first, and adds each one's `stage`.
 * Programs with a deposit to collect come first.
 */
export const buildTimelines = (deposits, nowMs) => {
  const stagedDeposits = deposits
    .map(deposit => ({ ...deposit, stage: getDepositStage(deposit, nowMs) }))
    .filter(({ stage }) => stage in STAGES)
    .sort(
      (first, second) =>
        Date.parse(second.availableAt) - Date.parse(first.availableAt),
    );
  const timelinesByKey = new Map();
  for (const deposit of stagedDeposits) {
    const key = foldText(deposit.program);
    if (!timelinesByKey.has(key)) {
      timelinesByKey.set(key, { program: deposit.program, deposits: [] });
    }
    timelinesByKey.get(key).deposits.push(deposit);
  }
  return {
    nextDeposit: stagedDeposits.findLast(({ stage }) => stage === 'upcoming'),
    timelines: [...timelinesByKey.values()].sort(
      (first, second) =>
        hasAvailableDeposit(second) - hasAvailableDeposit(first),
    ),
  };
};
