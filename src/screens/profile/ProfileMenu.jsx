import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import LegalDocumentRow from '../legal/LegalDocumentRow';
import RadarVisibilityRow from '../transfer/RadarVisibilityRow';
import { LANGUAGE_NAMES } from './LanguageSheet';

const ROWS = {
  PersonalData: { icon: 'user', tone: 'teal', titleKey: 'personalData.title' },
  Benefits: { icon: 'calendar', tone: 'success', titleKey: 'benefits.title' },
  Security: { icon: 'key', tone: 'navy', titleKey: 'security.title' },
  Phones: { icon: 'smartphone', tone: 'navy', titleKey: 'phones.title' },
  Help: { icon: 'help-circle', tone: 'pending', titleKey: 'help.title' },
  Cases: { icon: 'flag', tone: 'success', titleKey: 'cases.title' },
  DeleteAccount: { icon: 'trash-2', tone: 'error', titleKey: 'deletion.title' },
};

const ProfileMenu = ({ onLanguagePress, onSignOutPress }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  const renderRow = route => (
    <ListRow
      icon={ROWS[route].icon}
      onPress={() => navigation.navigate(route)}
      title={t(ROWS[route].titleKey)}
      tone={ROWS[route].tone}
    />
  );

  return (
    <>
      <ListGroup>
        {renderRow('PersonalData')}
        {renderRow('Benefits')}
        {renderRow('Cases')}
        <RadarVisibilityRow />
      </ListGroup>
      <ListGroup>
        {renderRow('Security')}
        {renderRow('Phones')}
        {renderRow('Help')}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="globe"
          onPress={onLanguagePress}
          subtitle={LANGUAGE_NAMES[i18n.language]}
          title={t('profile.language')}
          tone="violet"
        />
        <LegalDocumentRow documentName="terms" />
        <LegalDocumentRow documentName="privacy" />
        {renderRow('DeleteAccount')}
      </ListGroup>
      <Button
        label={t('signOut.label')}
        onPress={onSignOutPress}
        variant="danger"
      />
    </>
  );
};

export default ProfileMenu;
