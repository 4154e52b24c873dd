import { NOTICE_CATEGORY_LABELS } from '@sevenish/core/notices/categories';
import { useApiMutation } from '../../hooks/useApiMutation';
import { noticeQueries, saveNoticeSetting } from '../../services/noticeService';
import { SwitchRow } from '../common/SwitchRow';
import { CATEGORY_DETAILS } from './categoryDetails';

export const NoticeToggle = ({ category, channel, isEnabled }) => {
    const saveSetting = useApiMutation(saveNoticeSetting, { invalidates: [noticeQueries.settings.path] });
    const { icon, descriptions } = CATEGORY_DETAILS[category];
    return (
        <SwitchRow
            icon={icon}
            title={NOTICE_CATEGORY_LABELS[category]}
            description={descriptions[channel]}
            value={saveSetting.isPending ? saveSetting.variables.isEnabled : isEnabled}
            onChange={(value) => saveSetting.mutate({ category, channel, isEnabled: value })}
        />
    );
};
