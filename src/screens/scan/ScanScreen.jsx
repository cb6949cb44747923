import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolveScanMutation } from '../../api/scansApi';
import Scanner from '../../components/scanner/Scanner';
import { SCAN_ROUTES } from './scanRoutes';
import TypeCodeSheet from './TypeCodeSheet';

/**
 * Reads any code and opens the screen for its type. The optional params
 * `title`, `hint` and `ignoresUrls` fit it to the flow that opened it.
 */
const ScanScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const [resolveScan] = useResolveScanMutation();
  const [isTyping, setIsTyping] = useState(false);

  const handleCode = async payload => {
    const { data: scan, error } = await resolveScan(payload);
    // The holder may have left while the server was answering.
    if (scan && navigation.isFocused()) {
      setIsTyping(false);
      navigation.navigate(SCAN_ROUTES[scan.type], { scan });
    }
    return error;
  };

  return (
    <>
      <Scanner
        hint={params?.hint ?? t('scan.hint')}
        ignoresUrls={params?.ignoresUrls}
        onCode={handleCode}
        onTypeCode={() => setIsTyping(true)}
        title={params?.title ?? t('scan.header')}
      />
      {isTyping && (
        <TypeCodeSheet onClose={() => setIsTyping(false)} onCode={handleCode} />
      )}
    </>
  );
};

export default ScanScreen;
