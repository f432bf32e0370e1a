import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PlainStack } from '@/components/shell/PlainStack';
import { Overlays } from '@/components/ui/Overlays';
import { useSession } from '@/stores/session';

export default function NewAccountLayout(): ReactNode {
  const session = useSession((state) => state.session);
  if (!session) return <Redirect href="/sign-in" />;
  if (session.onboarded) return <Redirect href="/" />;
  return (
    <>
      <StatusBar style="light" />
      <PlainStack />
      <Overlays />
    </>
  );
}
