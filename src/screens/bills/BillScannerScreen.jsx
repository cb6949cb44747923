import { useTranslation } from 'react-i18next';

import { createAppError } from '../../api/errors';
import { useResolveScanMutation } from '../../api/scansApi';
import Scanner from '../../components/scanner/Scanner';

/** Reads a bill of the biller that the holder has already chosen. */
const BillScannerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { biller } = route.params;
  const [resolveScan] = useResolveScanMutation();

  // Only the server tells a bill's barcode from another of a reference's length.
  const handleCode = async payload => {
    const { data: scan, error } = await resolveScan(payload);
    if (error && error.code !== 'unsupported_scan_payload') {
      return error;
    }
    const bill = scan?.matches?.find(match => match.biller.id === biller.id);
    if (!bill) {
      return createAppError('barcode_of_another_biller', { name: biller.name });
    }
    // The holder may have left while the server was answering.
    if (navigation.isFocused()) {
      const { reference } = bill;
      navigation.replace('BillDue', { billerId: biller.id, reference });
    }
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
