import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import type { KnownOffer } from '@/lib/api/resources/offers';
import { useRead } from '@/lib/hooks/useRead';

import { useMySide } from './MatchActions';
import { FormPage } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { ManagersOnly } from '../team/NoTeam';
import { Loaded } from '../ui/Loaded';

export interface SideProps {
  offer: KnownOffer;
  /** The side that the reader manages. */
  teamId: string;
}

type Fields = (props: SideProps) => ReactNode;

function ForMySide({ offer, Fields }: { offer: KnownOffer; Fields: Fields }): ReactNode {
  const teamId = useMySide(offer);
  return teamId ? <Fields offer={offer} teamId={teamId} /> : <ManagersOnly />;
}

/** A form about one match, for a manager of either side. */
export function MatchForm({
  offerId,
  title,
  Fields,
}: {
  offerId: string;
  title: string;
  Fields: Fields;
}): ReactNode {
  const read = useRead(resources.offer(offerId));
  return (
    <Frame title={title}>
      <FormPage>
        <Loaded read={read}>{(offer) => <ForMySide offer={offer} Fields={Fields} />}</Loaded>
      </FormPage>
    </Frame>
  );
}
