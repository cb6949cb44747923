import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextCard from '../../components/TextCard';
import { useConfig } from '../../hooks/useAdapters';

/** Route params: `documentName`, `terms` or `privacy`. */
const LegalDocumentScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = useConfig();
  const { title, summary, sections } = t(`legal.${route.params.documentName}`, {
    returnObjects: true,
    supportPhone,
    supportEmail,
  });

  return (
    <Screen
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          variant="outline"
        />
      }
      header={<ScreenHeader title={title} />}
    >
      <AppText color="label">{summary}</AppText>
      {Object.entries(sections).map(([sectionName, section]) => (
        <TextCard key={sectionName} text={section.text} title={section.title} />
      ))}
    </Screen>
  );
};

export default LegalDocumentScreen;
