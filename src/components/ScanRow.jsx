import ListGroup from './ListGroup';
import ListRow from './ListRow';

/** Offers the camera in place of typing the field above it. */
const ScanRow = ({ label, onPress }) => (
  <ListGroup>
    <ListRow icon="maximize" onPress={onPress} title={label} />
  </ListGroup>
);

export default ScanRow;
