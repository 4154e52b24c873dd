import { BusinessForm } from '../../components/business/setup/BusinessForm';
import { QueryScreen } from '../../components/common/QueryScreen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { businessQueries } from '../../services/businessService';

const TITLE = 'Edit business';

export const EditBusinessScreen = ({ navigation }) => (
    <QueryScreen title={TITLE} query={useApiQuery(businessQueries.own)} waitsForRefetch>
        {({ name, category, country }) => (
            <BusinessForm
                title={TITLE}
                submitLabel="Save"
                details={{ name, category, country }}
                onSaved={() => navigation.goBack()}
            />
        )}
    </QueryScreen>
);
