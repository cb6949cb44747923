import { useTranslation } from 'react-i18next';

import MethodCard from '../../components/MethodCard';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';

const PayScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const title = t('pay.header');

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <OfflineNotice />
      <SectionTitle title={t('pay.question')} />
      <MethodCard
        icon="maximize"
        name="scanStore"
        onPress={() =>
          navigation.navigate('Scan', { title, hint: t('pay.scanHint') })
        }
        tone="teal"
      />
      <MethodCard
        icon="smartphone"
        name="showCode"
        onPress={() => navigation.navigate('PaymentCode')}
        tone="navy"
      />
    </Screen>
  );
};

export default PayScreen;
