import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';

const DOCUMENT_TILES = {
  terms: { icon: 'file-text', tone: 'navy' },
  privacy: { icon: 'shield', tone: 'success' },
};

const LegalDocumentRow = ({ documentName, subtitle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      {...DOCUMENT_TILES[documentName]}
      onPress={() => navigation.navigate('LegalDocument', { documentName })}
      subtitle={subtitle}
      title={t(`legal.${documentName}.title`)}
    />
  );
};

export default LegalDocumentRow;
