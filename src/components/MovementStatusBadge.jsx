import { useTranslation } from 'react-i18next';

import { getMovementStatusKey, MOVEMENT_STATUSES } from '../utils/movements';
import Badge from './Badge';

const MovementStatusBadge = ({ movement }) => {
  const { t } = useTranslation();
  const statusKey = getMovementStatusKey(movement);

  return (
    <Badge
      label={t(`movement.status.${statusKey}`)}
      tone={MOVEMENT_STATUSES[statusKey].tone}
    />
  );
};

export default MovementStatusBadge;
