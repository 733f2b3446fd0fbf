import { Action, Choice } from './controls';
import { Group } from './Group';
import type { StandInGroupProps } from './types';

const PHASE_OPTIONS = [
  ['none', 'No match'],
  ['agentSelect', 'Agent select'],
  ['inGame', 'In game'],
] as const;

export const GameControls = ({
  control,
  state,
  username,
}: StandInGroupProps) => {
  const revokeEquippedItem = async (field: 'SkinID' | 'CharmID') => {
    const { loadout, ownedItems } = await control.getAccount({ username });
    const item = ownedItems.find(({ id }) =>
      loadout.Guns.some(gun => gun[field] === id),
    );
    if (!item) {
      return `${username} has none equipped`;
    }
    await control.revokeItem({ username, itemId: item.id });
    return `Revoked ${item.name}`;
  };

  return (
    <Group title="Game">
      <Choice
        label="Lobby phase"
        value={state.lobbyPhase}
        options={PHASE_OPTIONS}
        onChange={phase => control.setLobbyPhase({ username, phase })}
      />
      <Action
        label="Win a match"
        onRun={() => control.finishMatch({ username, outcome: 'win' })}
      />
      <Action
        label="Lose a match"
        onRun={() => control.finishMatch({ username, outcome: 'loss' })}
      />
      <Action
        label="Loadout version conflict"
        onRun={() => control.bumpLoadoutVersion({ username })}
      />
      <Action
        label="Revoke a skin"
        onRun={() => revokeEquippedItem('SkinID')}
      />
      <Action
        label="Revoke a charm"
        onRun={() => revokeEquippedItem('CharmID')}
      />
      <Action label="Patch day" onRun={control.startPatchDay} />
      <Action label="New catalogue version" onRun={control.publishCatalogue} />
    </Group>
  );
};
