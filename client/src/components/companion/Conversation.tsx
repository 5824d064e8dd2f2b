import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { useOnline } from '@/features/account/useOnline';
import { useConsent } from '@/features/companion/consent';
import { useCredits } from '@/features/credits/useCredits';
import { CardScroll } from './CardScroll';
import { Chat } from './Chat';
import { ConsentCard } from './ConsentCard';
import { PlanBanner } from './PlanBanner';

type Props = { userId: string };

/** The Companion tab of a signed-in user: consent first, then the chat. */
export function Conversation({ userId }: Props): ReactNode {
  const online = useOnline();
  const { entitlement, unreachable } = useCredits();
  const consent = useConsent(userId);
  const provider = entitlement?.companion?.provider;
  const banner = <PlanBanner entitlement={entitlement} unreachable={unreachable} online={online} />;

  return (
    <Loaded query={consent}>
      {(agreed) => {
        // With no provider known, an earlier chat can still be read.
        if (provider ? agreed.provider === provider : agreed.provider)
          return <Chat banner={banner} entitlement={entitlement} online={online} />;
        return (
          <CardScroll>
            {banner}
            {provider && (
              <ConsentCard provider={provider} onAgree={() => consent.choose(provider)} />
            )}
          </CardScroll>
        );
      }}
    </Loaded>
  );
}
