import ListGroup from '../../components/ListGroup';
import MovementRow from '../../components/MovementRow';
import { useRelativeDate } from '../../hooks/useRelativeDate';

const MovementCard = ({ movement }) => {
  const formatDayAndTime = useRelativeDate('dates.dayAndTime');

  return (
    <ListGroup>
      <MovementRow
        movement={movement}
        subtitle={formatDayAndTime(movement.createdAt)}
      />
    </ListGroup>
  );
};

export default MovementCard;
