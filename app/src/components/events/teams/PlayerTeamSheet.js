import { ChipsField } from '../../common/ChipsField';
import { PersonRow } from '../../common/PersonRow';
import { Sheet } from '../../common/Sheet';

export const PlayerTeamSheet = ({ player, teams, isOpen, onClose, onSelect }) => {
    const options = [...teams.map(({ id, name }) => ({ value: id, label: name })), { value: null, label: 'No team' }];

    const handleChange = (teamId) => {
        onSelect(teamId);
        onClose();
    };

    return (
        <Sheet title="Pick a team" isOpen={isOpen} onClose={onClose}>
            <PersonRow person={player.person} subtitle="Open profile" />
            <ChipsField label="Team" options={options} value={player.teamId} onChange={handleChange} />
        </Sheet>
    );
};
