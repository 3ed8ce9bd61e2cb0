import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import LeadRide from './LeadRide.js';
import NoRides from './NoRides.js';
import OtherRide from './OtherRide.js';
import { layout } from '../../../styles/theme.js';

/** One child's day: the ride that matters now in full, and the others in a line each. */
const ChildCard = ({ child, lead, rides }) => (
  <View testID={`card-${child.firstName}`} style={styles.card}>
    {lead ? <LeadRide child={child} ride={lead} /> : <NoRides child={child} />}
    {rides
      .filter((ride) => ride !== lead)
      .map((ride) => (
        <OtherRide key={ride.id} child={child} ride={ride} />
      ))}
  </View>
);

ChildCard.propTypes = {
  child: PropTypes.object.isRequired,
  lead: PropTypes.object,
  rides: PropTypes.arrayOf(PropTypes.object).isRequired,
};

const styles = StyleSheet.create({ card: { ...layout.card, overflow: 'hidden' } });

export default ChildCard;
