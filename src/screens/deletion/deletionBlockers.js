/** For each reason that refuses a deletion: its icon, and the route that resolves it. */
export const BLOCKERS = {
  pendingMovement: { icon: 'clock', route: ['Tabs', { screen: 'Movements' }] },
  balance: { icon: 'dollar-sign', route: ['Withdraw'] },
  openCase: { icon: 'flag', route: ['Cases'] },
};

/** @returns {keyof typeof BLOCKERS | undefined} What the holder must resolve first. */
export const findBlocker = overview => {
  // Held money cannot be withdrawn, so its movement comes before the balance.
  if (overview.pendingMovementCount > 0) {
    return 'pendingMovement';
  }
  if (overview.balanceCents > 0) {
    return 'balance';
  }
  return overview.openCaseCount > 0 ? 'openCase' : undefined;
};
