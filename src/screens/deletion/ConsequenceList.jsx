import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';

const ROWS = {
  erased: { icon: 'trash-2', tone: 'error' },
  retained: { icon: 'archive', tone: 'navy' },
  reopening: { icon: 'rotate-ccw', tone: 'teal' },
};

const ConsequenceList = () => {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {Object.entries(ROWS).map(([name, tile]) => (
        <ListRow
          {...tile}
          key={name}
          subtitle={t(`deletion.consequences.${name}.text`)}
          title={t(`deletion.consequences.${name}.title`)}
        />
      ))}
    </ListGroup>
  );
};

export default ConsequenceList;
