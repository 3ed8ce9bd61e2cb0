import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Card from './Card.js';
import ScheduleRow from './ScheduleRow.js';
import { useChildColor } from '../../shared/useChildColor.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** The route as planned: its start, the child's stop and its end. */
const ScheduleCard = ({ ride }) => {
  const { t } = useTranslation();
  const { clock } = useTimeFormat();
  const color = useChildColor(ride.childId);
  const { startsAt, scheduledAt, endsAt } = ride;
  return (
    <Card title={ride.route.name}>
      {startsAt < scheduledAt && (
        <ScheduleRow title={t('trip.routeStarts')} time={clock(startsAt)} />
      )}
      <ScheduleRow
        title={ride.stop.name}
        detail={t(`trip.atStop.${ride.direction}`)}
        time={clock(scheduledAt)}
        color={color}
      />
      {endsAt > scheduledAt && <ScheduleRow title={t('trip.routeEnds')} time={clock(endsAt)} />}
    </Card>
  );
};

ScheduleCard.propTypes = { ride: PropTypes.object.isRequired };

export default ScheduleCard;
