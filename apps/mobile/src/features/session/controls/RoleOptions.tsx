import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { SwitchRow } from '../../../ui/forms/SwitchRow.tsx';
import { SOLO_ROLE, type SessionRole } from '../follow/session-role.ts';
import { getLeaderName } from '../state/stage-state.ts';
import type { StageController } from '../state/use-stage.ts';

export function RoleOptions({ stage }: { stage: StageController }): ReactElement {
  const translate = useTranslate();
  const { ids } = useServices();
  const { role, ledSession, dispatch } = stage;
  const name = getLeaderName(stage);

  /** Its lease replaces that of the current leader, if there is one. */
  function createLeaderRole(): SessionRole {
    return { kind: 'leader', lease: { id: ids.createId(), replacedId: ledSession?.leaseId ?? null } };
  }

  return (
    <>
      {(name !== undefined || role.kind === 'follower') && (
        <SwitchRow
          title={translate('session.band.followLeader')}
          subtitle={
            name === undefined
              ? translate('session.band.noLeader')
              : translate('session.band.ledBy', { name })
          }
          value={role.kind === 'follower'}
          onChange={(isOn) => dispatch({ type: 'setRole', role: isOn ? { kind: 'follower' } : SOLO_ROLE })}
        />
      )}
      <SwitchRow
        title={translate('session.band.lead')}
        subtitle={
          name === undefined
            ? translate('session.band.leadHint')
            : translate('session.band.takeOver', { name })
        }
        value={role.kind === 'leader'}
        onChange={(isOn) => dispatch({ type: 'setRole', role: isOn ? createLeaderRole() : SOLO_ROLE })}
      />
    </>
  );
}
