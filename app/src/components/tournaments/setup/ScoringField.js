import { createScoring, SCORING_PRESETS } from '@sevenish/core/tournaments/scoring';
import { TIE_BREAK_LABELS } from '@sevenish/core/tournaments/tieBreaks';
import { ChipsField } from '../../common/ChipsField';
import { TieBreaksField } from './TieBreaksField';

const PRESET_OPTIONS = Object.entries(SCORING_PRESETS).map(([value, { label }]) => ({ value, label }));

const SET_OPTIONS = [1, 2, 3, 4].map((setsToWin) => ({
    value: setsToWin,
    label: setsToWin === 1 ? 'One set' : `Best of ${2 * setsToWin - 1}`,
}));

const PRESET_HINTS = {
    goals: '3 points for a win and 1 for a draw. A level knockout match goes to a shoot-out.',
    sets: '2 points for a win. Enter the score of each set.',
    chess: '1 point for a win and ½ for a draw. The first player has White.',
};

export const ScoringField = ({ value, onChange, isPresetLocked }) => (
    <>
        <ChipsField
            label="Scoring"
            options={PRESET_OPTIONS.filter((option) => !isPresetLocked || option.value === value.preset)}
            value={value.preset}
            onChange={(preset) => onChange(preset === value.preset ? value : createScoring(preset))}
            hint={PRESET_HINTS[value.preset]}
        />
        {value.preset === 'sets' && !isPresetLocked ? (
            <ChipsField
                label="Sets in a match"
                options={SET_OPTIONS}
                value={value.setsToWin}
                onChange={(setsToWin) => onChange({ ...value, setsToWin })}
            />
        ) : null}
        <TieBreaksField
            labels={TIE_BREAK_LABELS[value.preset]}
            value={value.tieBreaks}
            onChange={(tieBreaks) => onChange({ ...value, tieBreaks })}
        />
    </>
);
