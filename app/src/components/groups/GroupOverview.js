import { formatAgeRange } from '@sevenish/core/groups/ageRange';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { FactTile } from '../common/FactTile';
import { HobbyCover } from '../common/HobbyCover';
import { PersonRow } from '../common/PersonRow';
import { Section } from '../common/Section';
import { Slot } from '../common/Slot';
import { TileGrid } from '../common/TileGrid';
import { GroupTags } from './GroupTags';
import { GROUP_TYPE_DETAILS } from './groupTypes';
import { MemberActions } from './MemberActions';
import { OutsiderActions } from './OutsiderActions';

const formatSize = ({ memberCount, maxMembers }) =>
    `${memberCount.toLocaleString('en')} of ${maxMembers.toLocaleString('en')}`;

export const GroupOverview = ({ group }) => (
    <Column gap={0}>
        <HobbyCover hobbyName={group.hobby.name} photoUrl={group.coverUrl} />
        <Section>
            <AppText role="heading" aria-level={2} variant="display">
                {group.name}
            </AppText>
            <GroupTags group={group} />
            {group.leader ? (
                <PersonRow
                    person={group.leader}
                    avatarSize={40}
                    subtitle={group.type === 'business' ? 'Runs this group' : 'Leads this group'}
                />
            ) : null}
            <TileGrid>
                <FactTile
                    icon="location"
                    label={`${group.distanceLabel} away`}
                    value={group.areaLabel}
                    maxLineCount={3}
                />
                <FactTile icon="people" label="Members" value={formatSize(group)} />
                <FactTile icon="id-card" label="Ages" value={formatAgeRange(group)} />
                <FactTile
                    icon={GROUP_TYPE_DETAILS[group.type].icon}
                    label="Joining"
                    value={GROUP_TYPE_DETAILS[group.type].joiningLabel}
                />
            </TileGrid>
            {group.role ? <MemberActions group={group} /> : <OutsiderActions group={group} />}
            <Slot name="group.top" group={group} />
        </Section>
    </Column>
);
