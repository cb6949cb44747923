import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DataRow from '../../components/DataRow';
import HelpNotice from '../../components/HelpNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import { selectHasUnverifiedEmail, selectUser } from '../../store/sessionSlice';
import { formatCurp } from '../../utils/curp';
import { formatDate } from '../../utils/dates';

const PersonalDataScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const user = useSelector(selectUser);
  const hasUnverifiedEmail = useSelector(selectHasUnverifiedEmail);
  const emailActionKey = user.email
    ? 'personalData.changeEmail'
    : 'personalData.addEmail';

  return (
    <Screen header={<ScreenHeader title={t('personalData.title')} />}>
      <SectionTitle title={t('personalData.rosterSection')} />
      <ListGroup>
        <DataRow label={t('personalData.name')} value={user.fullName} />
        <DataRow label={t('curp.label')} value={formatCurp(user.curp)} />
        <DataRow
          label={t('personalData.birthDate')}
          value={formatDate(user.birthDate, 'longDate', i18n.language)}
        />
      </ListGroup>
      <SectionTitle title={t('personalData.accountSection')} />
      <ListGroup>
        <DataRow label={t('signIn.username')} value={user.username} />
        <DataRow
          label={t('personalData.createdAt')}
          value={formatDate(user.createdAt, 'longDate', i18n.language)}
        />
        <DataRow
          label={t(
            hasUnverifiedEmail ? 'personalData.unverifiedEmail' : 'email.label',
          )}
          value={user.email ?? t('personalData.noEmail')}
        />
        <ListRow
          icon="mail"
          onPress={() => navigation.navigate('ChangeEmail')}
          title={t(
            hasUnverifiedEmail ? 'personalData.verifyEmail' : emailActionKey,
          )}
        />
      </ListGroup>
      <HelpNotice
        message={t('personalData.correctionMessage')}
        title={t('personalData.correctionTitle')}
      />
    </Screen>
  );
};

export default PersonalDataScreen;
