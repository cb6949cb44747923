import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import ErrorState from '../../components/ErrorState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import Skeleton from '../../components/Skeleton';
import { selectIsOffline } from '../../store/connectionSlice';
import LocationProblem from './LocationProblem';
import RadarMap from './RadarMap';
import { useRadar } from './useRadar';

/** The map and the list. Mount it only with the location permission. */
const NearbyHolders = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const { error, holders, position, problem, retrySearch } = useRadar();

  if (isOffline) {
    return <RadarMap position={position} />;
  }
  if (problem) {
    return <LocationProblem onRetry={retrySearch} problem={problem} />;
  }
  if (error) {
    return (
      <ErrorState
        error={error}
        onRetry={retrySearch}
        title={t('radar.searchFailed')}
      />
    );
  }
  return (
    <>
      <RadarMap holders={holders} isSearching position={position} />
      {!holders && (
        <>
          <SectionTitle title={t('radar.searching')} />
          <Skeleton rowCount={2} />
        </>
      )}
      {holders?.length === 0 && (
        <>
          <SectionTitle title={t('radar.emptyTitle')} />
          <Notice icon="users" message={t('radar.emptyMessage')} tone="navy" />
        </>
      )}
      {holders?.length > 0 && (
        <>
          <SectionTitle
            title={t('radar.holderCount', { count: holders.length })}
          />
          <ListGroup>
            {holders.map((holder, index) => (
              <ListRow
                // Two aliases can be equal, and a token changes with each search.
                key={`${holder.alias}/${index}`}
                leading={<Avatar name={holder.alias} size={42} />}
                onPress={() =>
                  navigation.navigate('Transfer', { recipient: holder })
                }
                subtitle={t('radar.distance', {
                  meters: holder.distanceMeters,
                })}
                title={holder.alias}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
};

export default NearbyHolders;
