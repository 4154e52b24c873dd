import { Icon } from '../common/Icon';
import { SettingsRow } from '../common/SettingsRow';

/** A SettingsRow that opens a page outside the app. */
export const LinkRow = (props) => (
    <SettingsRow role="link" trailing={<Icon name="open-outline" color="quiet" />} {...props} />
);
