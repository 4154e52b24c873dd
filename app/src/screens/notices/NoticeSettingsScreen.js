import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Tabs } from '../../components/common/Tabs';
import { NoticeToggle } from '../../components/notices/NoticeToggle';
import { PermissionBanner } from '../../components/notices/PermissionBanner';
import { useMe } from '../../contexts/MeContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { noticeQueries } from '../../services/noticeService';

const CHANNEL_TABS = [
    { value: 'app', label: 'In the app' },
    { value: 'email', label: 'By e-mail' },
];

export const NoticeSettingsScreen = () => {
    const me = useMe();
    const [channel, setChannel] = useState('app');
    const settingsQuery = useApiQuery(noticeQueries.settings);
    const introductions = {
        app: 'Choose what you get alerts and notices about.',
        email: `We write to ${me.email} when something can't wait, and at most once a day about what you left unread.`,
    };

    const renderToggle = (setting) => (
        <NoticeToggle
            key={setting.category}
            category={setting.category}
            channel={channel}
            isEnabled={setting[channel]}
        />
    );

    return (
        <Screen title="Notifications">
            <Tabs tabs={CHANNEL_TABS} value={channel} onChange={setChannel} />
            {channel === 'app' ? <PermissionBanner showsDenial /> : null}
            <QueryView query={settingsQuery}>
                {({ categories }) => (
                    <ScrollContent key={channel}>
                        <AppText variant="small" color="quiet">
                            {introductions[channel]}
                        </AppText>
                        <Card style={styles.toggles}>
                            {categories.filter((setting) => setting[channel] !== null).map(renderToggle)}
                        </Card>
                    </ScrollContent>
                )}
            </QueryView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    toggles: { gap: 0, paddingVertical: 8 },
});
