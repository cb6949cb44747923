import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal } from 'react-native';

import { createAppError } from '../api/errors';
import { getCurpErrorKey, normalizeCurp } from '../utils/curp';
import Scanner from './scanner/Scanner';
import ScanRow from './ScanRow';

/** Reads the QR code of the CURP certificate, whose first field is the CURP. */
const CurpScanButton = ({ onCurp }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleCode = async value => {
    const curp = normalizeCurp(value.split('|')[0]);
    if (getCurpErrorKey(curp)) {
      return createAppError('not_a_curp_certificate');
    }
    onCurp(curp);
    handleClose();
    return undefined;
  };

  return (
    <>
      <ScanRow label={t('scan.curpAction')} onPress={handleOpen} />
      {isOpen && (
        <Modal
          aria-label={t('scan.curpAction')}
          navigationBarTranslucent
          onRequestClose={handleClose}
          statusBarTranslucent
        >
          <Scanner
            hint={t('scan.curpHint')}
            ignoresUrls
            onBack={handleClose}
            onCode={handleCode}
            onTypeCode={handleClose}
            title={t('scan.curpAction')}
          />
        </Modal>
      )}
    </>
  );
};

export default CurpScanButton;
