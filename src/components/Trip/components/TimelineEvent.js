import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { wordUnderTitle } from '../../../../rules/alertWording.js';
import { tones } from '../../../styles/theme.js';
import TimelineRow from '../../shared/TimelineRow.js';
import { toneOfEvent, withdrawalKey } from '../../shared/eventLook.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

const TimelineEvent = ({ event }) => {
  const { t } = useTranslation();
  const { moment, reader } = useTimeFormat();
  const { title, body } = wordUnderTitle(event, reader);
  return (
    <View accessible testID="timeline-event">
      <TimelineRow
        color={tones[toneOfEvent(event)].color}
        title={title}
        detail={body}
        time={moment(event.at)}
        struck={event.voided ? t(withdrawalKey(event)) : null}
      />
    </View>
  );
};

TimelineEvent.propTypes = { event: PropTypes.object.isRequired };

export default TimelineEvent;
