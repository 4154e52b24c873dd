import { useWatch } from 'react-hook-form';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { FormField } from '../common/FormField';
import { TextField } from '../common/TextField';
import { ProfilePhotoButton } from './ProfilePhotoButton';

/** The profile photo and `displayName` of the surrounding form. Without a photo, the initials follow the typed name. */
export const NameFields = () => {
    // The avatar's colour depends on the name, and would flicker with each keystroke.
    const displayName = useDebouncedValue(useWatch({ name: 'displayName' }));
    return (
        <>
            <ProfilePhotoButton displayName={displayName} />
            <FormField
                as={TextField}
                name="displayName"
                label="Your name"
                icon="person-outline"
                placeholder="What should people call you?"
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
            />
        </>
    );
};
