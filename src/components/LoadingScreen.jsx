import ErrorState from './ErrorState';
import Screen from './Screen';
import Skeleton from './Skeleton';

/** A screen whose data has not arrived: its skeleton, or the error and a retry. */
const LoadingScreen = ({
  header,
  error,
  errorTitle,
  onRetry,
  blockHeights,
  rowCount,
}) => (
  <Screen
    hasEntranceAnimation={false}
    header={header}
    isCentered={Boolean(error)}
  >
    {error ? (
      <ErrorState error={error} onRetry={onRetry} title={errorTitle} />
    ) : (
      <Skeleton blockHeights={blockHeights} rowCount={rowCount} />
    )}
  </Screen>
);

export default LoadingScreen;
