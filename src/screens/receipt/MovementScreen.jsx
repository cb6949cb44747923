import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LoadingScreen from '../../components/LoadingScreen';
import ScreenHeader from '../../components/ScreenHeader';
import { selectActiveTokens } from '../../store/offlineCacheSlice';
import TokenView from '../token/TokenView';
import ReceiptView from './ReceiptView';
import { useLiveMovement } from './useLiveMovement';

const SKELETON_BLOCK_HEIGHTS = [440];

/** A movement's code while it can be redeemed, and its receipt otherwise. */
const MovementScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { error, isFinal, movement, refetch } = useLiveMovement(
    params.movementId,
    params.movement,
  );
  const token = useSelector(state =>
    selectActiveTokens(state).find(
      ({ movementId }) => movementId === params.movementId,
    ),
  );

  if (token && !isFinal) {
    return <TokenView token={token} />;
  }
  if (movement) {
    return <ReceiptView movement={movement} />;
  }
  return (
    <LoadingScreen
      blockHeights={SKELETON_BLOCK_HEIGHTS}
      error={error}
      errorTitle={t('receipt.loadFailed')}
      header={<ScreenHeader title={t('receipt.header')} />}
      onRetry={refetch}
    />
  );
};

export default MovementScreen;
