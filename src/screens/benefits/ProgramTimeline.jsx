import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionTitle from '../../components/SectionTitle';
import TextButton from '../../components/TextButton';
import TimelineEntry from './TimelineEntry';

const RECENT_DEPOSIT_COUNT = 3;

const isUncollected = ({ stage }) => ['upcoming', 'available'].includes(stage);

const ProgramTimeline = ({ program, deposits }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // A deposit that can still be collected is never behind the button.
  const collapsedCount =
    deposits.findLastIndex(isUncollected) + 1 + RECENT_DEPOSIT_COUNT;
  const visibleDeposits = isExpanded
    ? deposits
    : deposits.slice(0, collapsedCount);

  return (
    <>
      <SectionTitle title={program} />
      <Card style={styles.card}>
        {visibleDeposits.map((deposit, index) => (
          <TimelineEntry
            deposit={deposit}
            isLast={index === visibleDeposits.length - 1}
            key={deposit.id}
          />
        ))}
        {visibleDeposits.length < deposits.length && (
          <TextButton
            label={t('benefits.showEarlier')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
};

export default ProgramTimeline;

const styles = StyleSheet.create({
  card: { gap: 0 },
});
