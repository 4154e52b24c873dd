import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** A Sheet with the fixed Reset and Apply footer. */
export const FilterSheet = ({ onReset, onApply, ...sheetProps }) => (
    <Sheet
        title="Filters"
        footer={
            <Row gap={12}>
                <Button label="Reset" variant="outlined" onPress={onReset} />
                <Button label="Apply" fills onPress={onApply} />
            </Row>
        }
        {...sheetProps}
    />
);
