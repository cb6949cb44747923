import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import CategoryChips from '../../components/CategoryChips';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/search';
import QuestionCard from './QuestionCard';
import SupportCard from './SupportCard';

const CATEGORIES = ['scams', 'access', 'money', 'data'];

const HelpScreen = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);
  const [expandedTitle, setExpandedTitle] = useState(null);

  const questions = (category ? [category] : CATEGORIES)
    .flatMap(name =>
      Object.values(t(`faq.questions.${name}`, { returnObjects: true })),
    )
    .filter(({ title, text }) => matchesSearch(`${title} ${text}`, query));

  const handleShowAll = () => {
    setQuery('');
    setCategory(null);
  };

  return (
    <Screen header={<ScreenHeader title={t('help.title')} />}>
      <SupportCard />
      <SectionTitle title={t('faq.title')} />
      <SearchField label={t('faq.search')} onChange={setQuery} value={query} />
      <CategoryChips
        categories={CATEGORIES}
        getLabel={name => t(`faq.categories.${name}`)}
        onChange={setCategory}
        value={category}
      />
      {questions.length === 0 ? (
        <EmptyState
          action={
            <Button
              label={t('faq.showAll')}
              onPress={handleShowAll}
              variant="outline"
            />
          }
          icon="search"
          message={t('faq.emptyMessage')}
          role="status"
          title={t('faq.emptyTitle')}
        />
      ) : (
        <View style={styles.questions}>
          {questions.map(({ title, text }) => (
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
