import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import ChildCard from './ChildCard.js';
import { childrenAtom, todayRidesAtom } from '../../../state/atoms/rides.js';
import EmptyState from '../../shared/EmptyState.js';
import WhenLoaded from '../../shared/WhenLoaded.js';

const ChildCards = () => {
  const { t } = useTranslation();
  const children = useAtomValue(childrenAtom);
  const rides = useAtomValue(todayRidesAtom);
  return (
    <WhenLoaded>
      {children.length === 0 && (
        <EmptyState icon="account-child-outline" message={t('home.noChildren')} />
      )}
      {children.map((child) => (
        <ChildCard
          key={child.id}
          child={child}
          rides={rides.filter(({ childId }) => childId === child.id)}
        />
      ))}
    </WhenLoaded>
  );
};

export default ChildCards;
