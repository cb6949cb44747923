import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextButton from '../../components/TextButton';
import BillDue from './BillDue';
import BillerRow from './BillerRow';
import { formatReference } from './references';

/** The amount due, after a question if the barcode fits several billers. */
const ScannedBillScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { matches } = route.params.scan;

  if (matches.length === 1) {
    const [{ biller, reference }] = matches;
    return <BillDue billerId={biller.id} reference={reference} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('bills.payHeader')} />}>
      <EmptyState
        icon="file-text"
        message={t('bills.scan.chooseMessage')}
        title={t('bills.scan.chooseTitle')}
      />
      <ListGroup>
        {matches.map(({ biller, reference }) => (
          <BillerRow
            biller={biller}
            key={biller.id}
            onPress={() =>
              navigation.navigate('BillDue', { billerId: biller.id, reference })
            }
            subtitle={t('bills.scan.reference', {
              reference: formatReference(biller, reference),
            })}
          />
        ))}
      </ListGroup>
      <TextButton
        label={t('bills.scan.chooseAnother')}
        onPress={() => navigation.navigate('Billers')}
      />
    </Screen>
  );
};

export default ScannedBillScreen;
