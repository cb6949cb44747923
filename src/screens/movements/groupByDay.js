import { isSameDay } from 'date-fns/isSameDay';

const isSameMovementDay = (first, second) =>
  Boolean(first && second) && isSameDay(first.createdAt, second.createdAt);

/** Marks where each day, in the phone's time zone, starts and ends in a sorted list. */
export const groupByDay = movements =>
  movements.map((movement, index) => ({
    movement,
    isFirstOfDay: !isSameMovementDay(movements[index - 1], movement),
    isLastOfDay: !isSameMovementDay(movement, movements[index + 1]),
  }));
