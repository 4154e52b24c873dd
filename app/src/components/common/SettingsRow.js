import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { NameText } from './NameText';
import { Touchable } from './Touchable';

const CHEVRON = <Icon name="chevron-forward" color="quiet" />;

export const SettingsRow = ({ icon, title, description, isDestructive = false, trailing = CHEVRON, ...props }) => (
    <Touchable style={styles.row} {...props}>
        {icon ? <IconDisc icon={icon} color={isDestructive ? 'bad' : 'brand'} /> : null}
        <Column gap={0} fills>
            <NameText color={isDestructive ? 'bad' : 'text'}>{title}</NameText>
            {description ? (
                <AppText variant="small" color="quiet">
                    {description}
                </AppText>
            ) : null}
        </Column>
        {trailing}
    </Touchable>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 8 },
});
