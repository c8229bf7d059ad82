import type { ReactNode } from 'react';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadAttackCard } from '../../services/attacks/attackCard';
import { LatestAttackRow } from '../attack/LatestAttackRow';
import { OpenAttackCard } from '../attack/OpenAttackCard';
import { StartButton } from '../attack/StartButton';
import { StartRequestNotice } from '../attack/StartRequestNotice';
import { QueryView } from '../common/QueryView';

/** The start button does not wait for the query: starting is safe whether or not an attack is open. */
export function AttackCard(): ReactNode {
  const query = useJournalQuery(loadAttackCard);
  const { open = null, startRequest = null } = query.data ?? {};

  return (
    <>
      {!open && <StartButton />}
      {startRequest && (
        <StartRequestNotice
          key={startRequest.id}
          request={startRequest}
          openAttack={open?.attack ?? null}
        />
      )}
      {open && <OpenAttackCard key={open.attack.id} data={open} />}
      <QueryView query={query} isLoadingHidden>
        {({ latestAttack }) => !open && <LatestAttackRow attack={latestAttack} />}
      </QueryView>
    </>
  );
}
