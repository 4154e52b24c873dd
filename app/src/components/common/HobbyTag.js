import { isolateRightToLeft } from '@sevenish/core/common/text';
import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { LEVEL_LABELS } from '@sevenish/core/hobbies/schemas';
import { useTheme } from '../../contexts/ThemeContext';
import { HobbyIcon } from './HobbyIcon';
import { Tag } from './Tag';

/** A hobby in its family's hue, or in grey with `isMuted`. */
export const HobbyTag = ({ hobbyName, level, isMuted = false }) => {
    const { colors } = useTheme();
    const color = isMuted ? colors.quiet : colors.hues[describeHobby(hobbyName).category];
    return (
        <Tag
            label={level ? `${isolateRightToLeft(hobbyName)} · ${LEVEL_LABELS[level]}` : hobbyName}
            color={color}
            leading={<HobbyIcon hobbyName={hobbyName} size={14} color={color} />}
        />
    );
};
