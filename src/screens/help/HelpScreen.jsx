import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CatalogFilter from '../../components/CatalogFilter';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import { spacing } from '../../theme';
import QuestionCard from './QuestionCard';
import SupportCard from './SupportCard';

const CATEGORIES = ['scams', 'access', 'money', 'data'];

const HelpScreen = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [expandedTitle, setExpandedTitle] = useState(null);

  const questions = CATEGORIES.flatMap(category =>
    Object.values(t(`faq.questions.${category}`, { returnObjects: true })).map(
      question => ({ ...question, category }),
    ),
  );

  return (
    <Screen header={<ScreenHeader title={t('help.title')} />}>
      <SupportCard />
      <SectionTitle title={t('faq.title')} />
      <SearchField label={t('faq.search')} onChange={setQuery} value={query} />
      <CatalogFilter
        categories={CATEGORIES}
        emptyState={{
          actionLabel: t('faq.showAll'),
          message: t('faq.emptyMessage'),
          title: t('faq.emptyTitle'),
        }}
        getCategoryLabel={category => t(`faq.categories.${category}`)}
        getSearchText={({ title, text }) => `${title} ${text}`}
        items={questions}
        onClearQuery={() => setQuery('')}
        query={query}
        renderItems={matchingQuestions => (
          <View style={styles.questions}>
            {matchingQuestions.map(({ title, text }) => (
              <QuestionCard
                isExpanded={title === expandedTitle}
                key={title}
                onPress={() =>
                  setExpandedTitle(title === expandedTitle ? null : title)
                }
                text={text}
                title={title}
              />
            ))}
          </View>
        )}
      />
      <Notice
        icon="shield"
        message={`${t('scam.reminder')} ${t('scam.advice')}`}
        title={t('scam.title')}
        tone="pending"
      />
    </Screen>
  );
};

export default HelpScreen;

const styles = StyleSheet.create({
  questions: { gap: spacing.sm },
});
