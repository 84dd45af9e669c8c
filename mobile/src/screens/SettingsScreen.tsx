import type { ReactNode } from 'react';
import Screen from '../components/Screen';
import AccountCard from '../settings/AccountCard';
import DataCredits from '../settings/DataCredits';
import LeaveActions from '../settings/LeaveActions';
import SubscriptionLinks from '../settings/SubscriptionLinks';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <AccountCard />
      <SubscriptionLinks />
      <DataCredits />
      <LeaveActions />
    </Screen>
  );
}
