import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionTitle from '../../components/SectionTitle';
import { colors, spacing } from '../../theme';
import { BILLER_CATEGORIES } from './billerCategories';

const SavedReferenceList = ({ items }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('bills.saved.title')} />
      <ListGroup>
        {items.map(saved => {
          const { alias, billerId, billerName, reference } = saved;
          return (
            <View key={saved.id} style={styles.row}>
              <View style={styles.main}>
                <ListRow
                  {...BILLER_CATEGORIES[saved.category]}
                  onPress={() =>
                    navigation.navigate('BillDue', { billerId, reference })
                  }
                  subtitle={t('bills.saved.subtitle', {
                    billerName,
                    lastDigits: reference.slice(-4),
                  })}
                  title={alias}
                  trailing={
                    <AppText color="link" variant="strong">
                      {t('bills.saved.pay')}
                    </AppText>
                  }
                />
              </View>
              <IconButton
                color={colors.textSecondary}
                icon="more-vertical"
                label={t('bills.saved.edit', { alias })}
                onPress={() => navigation.navigate('SavedReference', { saved })}
              />
            </View>
          );
        })}
      </ListGroup>
    </>
  );
};

export default SavedReferenceList;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.xs },
  main: { flex: 1 },
});
