import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import ChildCard from './ChildCard.js';
import { SECOND } from '../../../../rules/durations.js';
import { ALARM_TYPES } from '../../../../rules/eventTypes.js';
import { leadRide } from '../../../../rules/leadRide.js';
import { childrenAtom, todayRidesAtom } from '../../../state/atoms/rides.js';
import { useNow } from '../../../state/clock.js';
import EmptyState from '../../shared/EmptyState.js';
import WhenLoaded from '../../shared/WhenLoaded.js';

const isAlarming = ({ lead }) => ALARM_TYPES.includes(lead?.childStatus);

/** A card for each child, by name, except that one with a missing scan comes first. */
const ChildCards = () => {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const todayRides = useAtomValue(todayRidesAtom);
  const cards = useAtomValue(childrenAtom)
    .map((child) => {
      const rides = todayRides.filter(({ childId }) => childId === child.id);
      return { child, rides, lead: leadRide(rides, now) };
    })
    .sort((a, b) => isAlarming(b) - isAlarming(a));

  return (
    <WhenLoaded>
      {cards.length === 0 && (
        <EmptyState icon="account-child-outline" message={t('home.noChildren')} />
      )}
      {cards.map((card) => (
        <ChildCard key={card.child.id} {...card} />
      ))}
    </WhenLoaded>
  );
};

export default ChildCards;
