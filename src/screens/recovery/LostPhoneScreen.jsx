import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import StepList from '../../components/StepList';
import SupportCard from '../help/SupportCard';

const LostPhoneScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen
      footer={
        <Button
          label={t('lostPhone.recover')}
          onPress={() => navigation.navigate('Recovery')}
          variant="auth"
        />
      }
      header={<ScreenHeader title={t('lostPhone.title')} />}
    >
      <Notice
        icon="shield"
        message={t('lostPhone.assuranceMessage')}
        title={t('lostPhone.assuranceTitle')}
      />
      <SectionTitle title={t('lostPhone.stepsTitle')} />
      <StepList steps={t('lostPhone.steps', { returnObjects: true })} />
      <SupportCard />
    </Screen>
  );
};

export default LostPhoneScreen;
