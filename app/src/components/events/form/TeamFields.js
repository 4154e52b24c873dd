import { MAX_TEAM_COUNT, MIN_TEAM_COUNT } from '@sevenish/core/events/inputSchemas';
import { TEAM_COLOR_LABELS } from '@sevenish/core/events/labels';
import { useController } from 'react-hook-form';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/FieldFrame';
import { FormField } from '../../common/FormField';
import { SwitchRow } from '../../common/SwitchRow';
import { TeamField } from './TeamField';

function buildNextTeam(teams) {
    const color = Object.keys(TEAM_COLOR_LABELS).find((name) => teams.every((team) => team.color !== name));
    return { name: `${TEAM_COLOR_LABELS[color]} team`, color };
}

export const TeamFields = () => {
    const { field, fieldState } = useController({ name: 'teams' });
    const { value: teams, onChange: setTeams } = field;
    const { error } = fieldState;
    return (
        <FieldFrame label="Teams" error={error?.message ?? error?.root?.message}>
            {teams.map((team, index) => (
                <TeamField
                    key={index}
                    label={`Team ${index + 1}`}
                    team={team}
                    error={error?.[index]?.name?.message}
                    onChange={(changedTeam) => setTeams(teams.map((other) => (other === team ? changedTeam : other)))}
                    onRemove={
                        teams.length > MIN_TEAM_COUNT ? () => setTeams(teams.filter((other) => other !== team)) : null
                    }
                />
            ))}
            {teams.length < MAX_TEAM_COUNT ? (
                <Button
                    label="Add a team"
                    icon="add"
                    variant="tinted"
                    isCompact
                    onPress={() => setTeams([...teams, buildNextTeam(teams)])}
                />
            ) : null}
            <FormField
                as={SwitchRow}
                name="playersChooseTeams"
                title="Players choose their team"
                description="You can always move or balance them"
            />
        </FieldFrame>
    );
};
