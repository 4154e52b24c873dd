import { formatOptionTime } from '../../utils/proposals/labels';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { IconLine } from '../common/IconLine';

/** An option's time and place. It fills the Row that holds it. */
export const OptionHeadline = ({ option }) => (
    <Column gap={0} fills>
        <AppText isBold>{formatOptionTime(option)}</AppText>
        <IconLine icon="location-outline" text={option.label} />
    </Column>
);
