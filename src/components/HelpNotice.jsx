import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from './Notice';
import NoticeButton from './NoticeButton';

/** A notice that ends in a link to the Help screen. */
const HelpNotice = ({ title, message }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      action={
        <NoticeButton
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      }
      message={message}
      title={title}
      tone="navy"
    />
  );
};

export default HelpNotice;
