import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Card from './Card.js';
import TimelineEvent from './TimelineEvent.js';
import { loadRide } from '../../../state/actions/rides.js';
import { timelineAtom } from '../../../state/atoms/rides.js';
import AppText from '../../shared/AppText.js';
import Banner from '../../shared/Banner.js';
import Button from '../../shared/Button.js';
import LoadingState from '../../shared/LoadingState.js';

const TimelineCard = ({ rideId }) => {
  const { t } = useTranslation();
  const { events, status } = useAtomValue(timelineAtom(rideId));
  const isEmpty = events.length === 0;
  return (
    <Card title={t('trip.timeline')}>
      {events.map((event) => (
        <TimelineEvent key={event.id} event={event} />
      ))}
      {isEmpty && status === 'loading' && <LoadingState />}
      {isEmpty && status === 'loaded' && <AppText tone="muted">{t('trip.noEvents')}</AppText>}
      {status === 'failed' && (
        <Banner icon="cloud-off-outline" message={t('trip.timelineFailed')}>
          <Button kind="secondary" label={t('common.retry')} onPress={() => loadRide(rideId)} />
        </Banner>
      )}
    </Card>
  );
};

TimelineCard.propTypes = { rideId: PropTypes.string.isRequired };

export default TimelineCard;
