import { Redirect, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Background } from '@/components/shell/Background';
import { PlainStack } from '@/components/shell/PlainStack';
import { Overlays } from '@/components/ui/Overlays';
import { AccountScope } from '@/contexts/AccountScope';
import { ChatScope } from '@/contexts/ChatScope';
import { rememberLink } from '@/stores/pendingLink';
import { useSession } from '@/stores/session';

// A screen opened from a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

function TurnAway(): ReactNode {
  const { session, ended } = useSession();
  const path = usePathname();
  useEffect(() => {
    // Where one member left off is not a link for the next.
    if (!ended) void rememberLink(path);
  }, [ended, path]);

  if (session) return <Redirect href="/onboarding" />;
  return <Redirect href={ended ? '/sign-in' : '/welcome'} />;
}

export default function SignedInLayout(): ReactNode {
  const { session, cache } = useSession();
  if (!session?.onboarded || !cache) return <TurnAway />;
  return (
    <AccountScope key={session.token} session={session} cache={cache}>
      <ChatScope>
        <StatusBar style="light" />
        <PlainStack />
        <Background />
        <Overlays />
      </ChatScope>
    </AccountScope>
  );
}
