import { Sheet } from '../common/Sheet';
import { SafetyTips } from './SafetyTips';
import { SharePlanButton } from './SharePlanButton';

export const SafetyTipsSheet = ({ event, isOpen, onClose }) => (
    <Sheet title="Before you meet" footer={<SharePlanButton event={event} />} isOpen={isOpen} onClose={onClose}>
        <SafetyTips />
    </Sheet>
);
