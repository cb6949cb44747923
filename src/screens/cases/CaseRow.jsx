import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { CASE_STATUSES } from './caseRules';

const CaseRow = ({ summary }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = CASE_STATUSES[summary.status];

  return (
    <ListRow
      icon={icon}
      onPress={() => navigation.navigate('Case', { caseId: summary.id })}
      subtitle={t('cases.rowSubtitle', { replace: summary })}
      title={t(`cases.reasons.${summary.reason}`)}
      tone={tone}
      trailing={
        <Badge label={t(`cases.status.${summary.status}.badge`)} tone={tone} />
      }
    />
  );
};

export default CaseRow;
