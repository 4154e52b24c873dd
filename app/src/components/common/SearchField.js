import { MAX_SEARCH_LENGTH } from '@sevenish/core/common/schemas';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export const SearchField = ({ label, value, onChange, ...props }) => (
    <TextField
        aria-label={label}
        placeholder={label}
        icon="search-outline"
        value={value}
        onChange={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
            value ? (
                <IconButton icon="close-circle" label="Clear search" color="quiet" onPress={() => onChange('')} />
            ) : null
        }
        {...props}
    />
);
