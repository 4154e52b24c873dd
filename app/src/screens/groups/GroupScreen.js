import { AppText } from '../../components/common/AppText';
import { IconLine } from '../../components/common/IconLine';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Slot } from '../../components/common/Slot';
import { GroupMembersSection } from '../../components/groups/GroupMembersSection';
import { GroupMenuSheet } from '../../components/groups/GroupMenuSheet';
import { GroupOverview } from '../../components/groups/GroupOverview';
import { MapPreview } from '../../components/map/MapPreview';
import { useGroup } from '../../hooks/groups/useGroup';
import { useDisclosure } from '../../hooks/useDisclosure';

export const GroupScreen = ({ route }) => {
    const groupQuery = useGroup(route.params.groupId);
    const menu = useDisclosure();
    const isAvailable = groupQuery.data !== undefined && groupQuery.error?.status !== 404;
    return (
        <Screen
            title="Group"
            actions={isAvailable ? [{ icon: 'ellipsis-vertical', label: 'Group options', onPress: menu.open }] : []}
        >
            <QueryView query={groupQuery}>
                {(group) => (
                    <>
                        <ScrollContent isFlush>
                            <GroupOverview group={group} />
                            {group.description ? (
                                <Section title="About">
                                    <AppText selectable>{group.description}</AppText>
                                </Section>
                            ) : null}
                            <Slot name="group.sections" group={group} />
                            <GroupMembersSection group={group} />
                            <Section title="Where we meet">
                                <MapPreview point={group.point} hobbyName={group.hobby.name} />
                                <IconLine icon="location" text={group.areaLabel} />
                            </Section>
                        </ScrollContent>
                        <GroupMenuSheet group={group} isOpen={menu.isOpen} onClose={menu.close} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
};
