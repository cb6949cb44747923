import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import TextCard from '../../components/TextCard';
import { useConfig } from '../../hooks/useAdapters';
import ContactCard from './ContactCard';

const QUESTIONS = ['password', 'username', 'pin', 'roster'];

const HelpScreen = () => {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = useConfig();

  return (
    <Screen header={<ScreenHeader title={t('help.title')} />}>
      <ContactCard
        channel="phone"
        contact={supportPhone}
        url={`tel:${supportPhone.replace(/[^+\d]/g, '')}`}
      />
      <ContactCard
        channel="email"
        contact={supportEmail}
        url={`mailto:${supportEmail}`}
      />
      <Notice
        icon="shield"
        message={`${t('scam.reminder')} ${t('scam.advice')}`}
        title={t('scam.title')}
        tone="pending"
      />
      <SectionTitle title={t('help.questionsTitle')} />
      {QUESTIONS.map(question => (
        <TextCard
          key={question}
          text={t(`help.questions.${question}.text`)}
          title={t(`help.questions.${question}.title`)}
        />
      ))}
    </Screen>
  );
};

export default HelpScreen;
