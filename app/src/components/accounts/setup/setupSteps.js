import { FormField } from '../../common/FormField';
import { FreeTimesField } from '../FreeTimesField';
import { HobbiesField } from '../HobbiesField';
import { HobbyLevelsField } from '../HobbyLevelsField';
import { HomeFields } from '../HomeFields';
import { AboutStep } from './AboutStep';

/** `name` is a step's route. Its `fieldNames` must be valid before the next step opens. */
export const SETUP_STEPS = [
    {
        name: 'you',
        title: 'About you',
        heading: 'Welcome to Sevenish',
        description: 'A photo is optional, but helps people say yes to you.',
        fieldNames: ['displayName', 'birthDate', 'acceptedTerms'],
        content: <AboutStep />,
    },
    {
        name: 'hobbies',
        title: 'Hobbies',
        heading: 'What do you like doing?',
        description: "You'll see people nearby who like the same.",
        fieldNames: ['hobbies'],
        content: <FormField as={HobbiesField} name="hobbies" />,
    },
    {
        name: 'times',
        title: 'Level and times',
        heading: 'Find the right match',
        description: 'Both are optional, and you can change them any time.',
        fieldNames: ['freeTimes'],
        content: (
            <>
                <FormField as={HobbyLevelsField} name="hobbies" label="Your level" />
                <FormField as={FreeTimesField} name="freeTimes" label="When are you usually free?" />
            </>
        ),
    },
    {
        name: 'area',
        title: 'Your area',
        heading: 'Where are you based?',
        description: 'This sets which people, groups and events are nearby.',
        fieldNames: ['homePoint', 'cityLabel'],
        content: <HomeFields />,
    },
];
