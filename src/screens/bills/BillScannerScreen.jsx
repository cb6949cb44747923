import { useTranslation } from 'react-i18next';

import { createAppError } from '../../api/errors';
import Scanner from '../../components/scanner/Scanner';
import { matchesBiller } from './references';

/** Reads a bill of the biller that the holder has already chosen. */
const BillScannerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { biller } = route.params;

  const handleCode = async reference => {
    if (!matchesBiller(biller, reference)) {
      return createAppError('barcode_of_another_biller', { name: biller.name });
    }
    navigation.replace('BillDue', { billerId: biller.id, reference });
    return undefined;
  };

  return (
    <Scanner
      hint={t('bills.scan.hint')}
      ignoresUrls
      onCode={handleCode}
      onTypeCode={() => navigation.goBack()}
      title={t('bills.scan.header')}
    />
  );
};

export default BillScannerScreen;
