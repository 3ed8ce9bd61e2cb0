import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChildCalendar from './components/ChildCalendar.js';
import SkipSheet from './components/SkipSheet.js';
import { failedDecisionsAtom } from '../../state/atoms/outbox.js';
import { childrenAtom } from '../../state/atoms/rides.js';
import { layout } from '../../styles/theme.js';
import ChildBadge from '../shared/ChildBadge.js';
import Chip from '../shared/Chip.js';
import EmptyState from '../shared/EmptyState.js';
import FailedDecision from '../shared/FailedDecision.js';
import Screen from '../shared/Screen.js';
import WhenLoaded from '../shared/WhenLoaded.js';

/** One child's month of rides, to confirm or skip. */
const CalendarScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const children = useAtomValue(childrenAtom);
  const failures = useAtomValue(failedDecisionsAtom);
  const [childId, setChildId] = useState(params?.childId);
  const [skippingId, setSkippingId] = useState(null);
  const child = children.find(({ id }) => id === childId) ?? children[0];

  const chips = children.map((each) => (
    <Chip
      key={each.id}
      label={each.firstName}
      leading={<ChildBadge child={each} size={24} />}
      selected={each === child}
      onPress={() => setChildId(each.id)}
    />
  ));

  return (
    <View style={layout.fill}>
      <View aria-hidden={skippingId !== null} style={layout.fill}>
        <Screen title={t('calendar.title')} chips={child && chips} scroll>
          {failures.map((failure) => (
            <FailedDecision key={failure.id} failure={failure} />
          ))}
          {child ? (
            <ChildCalendar child={child} initialDate={params?.date} onSkip={setSkippingId} />
          ) : (
            <WhenLoaded>
              <EmptyState
                icon="calendar-blank-outline"
                title={t('calendar.noRides')}
                message={t('calendar.noChildren')}
              />
            </WhenLoaded>
          )}
        </Screen>
      </View>
      {skippingId && <SkipSheet rideId={skippingId} onClosed={() => setSkippingId(null)} />}
    </View>
  );
};

CalendarScreen.propTypes = {
  route: PropTypes.shape({
    params: PropTypes.shape({ childId: PropTypes.string, date: PropTypes.string }),
  }).isRequired,
};

export default CalendarScreen;
