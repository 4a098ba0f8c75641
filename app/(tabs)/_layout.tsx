import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '@/components/shell/TabBar';
import { useKeptForOffline } from '@/lib/hooks/useKeptForOffline';

export default function TabsLayout(): ReactNode {
  useKeptForOffline();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
