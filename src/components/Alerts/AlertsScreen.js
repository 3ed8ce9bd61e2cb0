import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AlertRow from './components/AlertRow.js';
import ChildFilter from './components/ChildFilter.js';
import InboxSummary from './components/InboxSummary.js';
import OlderAlerts from './components/OlderAlerts.js';
import { groupByDay } from './groupByDay.js';
import { loadOlderAlerts } from '../../state/actions/alerts.js';
import { alertsAtom, olderAlertsAtom } from '../../state/atoms/alerts.js';
import { childAtom, childrenAtom } from '../../state/atoms/rides.js';
import { layout, space } from '../../styles/theme.js';
import AppText from '../shared/AppText.js';
import EmptyState from '../shared/EmptyState.js';
import Screen from '../shared/Screen.js';
import WhenLoaded from '../shared/WhenLoaded.js';
import { usePullToRefresh } from '../shared/usePullToRefresh.js';
import { useTimeFormat } from '../shared/useTimeFormat.js';

const renderAlert = ({ item }) => <AlertRow alert={item} />;

const AlertsScreen = () => {
  const { t } = useTranslation();
  const { day, reader } = useTimeFormat();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const [chosenId, setChosenId] = useState(null);
  // A child who is unlinked while chosen is no longer found, which lifts the filter.
  const child = useAtomValue(childAtom(chosenId));
  const hasSiblings = useAtomValue(childrenAtom).length > 1;
  const allAlerts = useAtomValue(alertsAtom);
  const older = useAtomValue(olderAlertsAtom);

  const alerts = useMemo(
    () => allAlerts.filter(({ childId }) => !child || childId === child.id),
    [allAlerts, child]
  );
  const sections = useMemo(() => groupByDay(alerts, reader.timezone), [alerts, reader]);

  return (
    <Screen
      title={t('inbox.title')}
      chips={hasSiblings && <ChildFilter chosenId={child?.id} onChoose={setChosenId} />}>
      <WhenLoaded>
        <SectionList
          testID="inbox"
          tabIndex={0}
          sections={sections}
          renderItem={renderAlert}
          renderSectionHeader={({ section }) => (
            <AppText variant="label" tone="muted" heading={2} style={styles.day}>
              {day(section.key)}
            </AppText>
          )}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={<InboxSummary alerts={alerts} childId={child?.id} />}
          ListEmptyComponent={
            older === 'none' ? (
              <EmptyState
                icon="bell-outline"
                title={t('inbox.emptyTitle')}
                message={
                  child ? t('inbox.emptyForChild', { child: child.firstName }) : t('inbox.empty')
                }
              />
            ) : null
          }
          ListFooterComponent={<OlderAlerts status={older} />}
          onEndReached={() => older === 'more' && loadOlderAlerts()}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.xl }]}
        />
      </WhenLoaded>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { ...layout.column, paddingHorizontal: space.lg },
  day: { paddingTop: space.md, paddingBottom: space.sm, paddingHorizontal: space.xs },
});

export default AlertsScreen;
