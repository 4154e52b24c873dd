import { useWatch } from 'react-hook-form';
import { FormField } from '../common/FormField';
import { TextField } from '../common/TextField';
import { ProfilePhotoButton } from './ProfilePhotoButton';

/** The profile photo and `displayName` of the surrounding form. Without a photo, the initials follow the typed name. */
export const NameFields = () => (
    <>
        <ProfilePhotoButton displayName={useWatch({ name: 'displayName' })} />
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
