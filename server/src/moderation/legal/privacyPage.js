import { ERASURE_DELAY_DAYS } from '@sevenish/core/dataRights/deletion';
import { CLOSED_REPORT_RETENTION_DAYS } from '@sevenish/core/moderation/schemas';
import { html } from 'ghtml';

const COLLECTION_HTML = html`
    <h2>What we hold, and why</h2>
    <ul>
        <li>
            <strong>Your account:</strong> your e-mail address and signed-in devices, to sign you in and send you
            notices, and your birth date, to apply age rules.
        </li>
        <li>
            <strong>Your profile:</strong> your name, photo, bio, hobbies, free times and city, to match you with
            others.
        </li>
        <li>
            <strong>Your home area:</strong> the centre of a map square about 350 metres wide. We never store the exact
            point.
        </li>
        <li>
            <strong>What you do here:</strong> bonds, blocks, groups, events, votes, results, messages, files and
            reports. Photos are stored without their location data. Documents are stored as you send them.
        </li>
        <li>
            <strong>Business records:</strong> charges, credit, tasks and a log of changes. Card details go to the
            payment service, never to us.
        </li>
        <li>
            <strong>Your live position:</strong> only if you switch it on during a business's event, and only the latest
            one.
        </li>
        <li><strong>Addresses you invite:</strong> only until the invite has been sent.</li>
        <li><strong>Your IP address:</strong> briefly and in scrambled form, to limit sign-in attempts.</li>
    </ul>
`;

const VISIBILITY_HTML = html`
    <h2>Who sees it</h2>
    <ul>
        <li>
            <strong>Other members</strong> see your name, photo, bio and hobbies. Your bonds, and people who can find
            you in Discover, also see your city, a rounded distance, the free times you share and, if you choose, your
            age. They never see your e-mail address, birth date or home.
        </li>
        <li>
            <strong>People who can see a group or event</strong> can usually see that you have joined it. Under-18s and
            a business's customers are hidden from outsiders.
        </li>
        <li>
            <strong>People in a chat</strong> see its messages, including people who join later. Everything is encrypted
            in transit, but chats are not end-to-end encrypted.
        </li>
        <li>
            <strong>A business you join</strong> sees your charges and credit with it, and your live position if you
            share it.
        </li>
        <li>
            <strong>Moderators</strong> see what is reported to them, and whether the people involved are under 18. A
            report of a message or a bond includes part of that chat, with edited and deleted messages.
        </li>
        <li>
            <strong>Anyone with the link</strong> can see a tournament's results page, if its host turns that on. It
            names only entrants who are marked as public, and never members under 18.
        </li>
        <li>
            <strong>Service providers</strong> deliver our e-mail, take payments and draw the map, which tells the map
            provider the area you are viewing. The phone app can send crash reports to Google's Firebase Crashlytics.
        </li>
    </ul>
`;

const RETENTION_HTML = html`
    <h2>How long we keep it</h2>
    <ul>
        <li>Live positions: until 24 hours after the event ends.</li>
        <li>The earlier text of an edited or deleted message: 30 days, in case it is reported.</li>
        <li>A report and its copy of the content: until ${CLOSED_REPORT_RETENTION_DAYS} days after it is decided.</li>
        <li>Notices: 60 days.</li>
        <li>Everything else: until you delete your account.</li>
    </ul>
`;

export const renderPrivacyPage = ({ operatorName, webAppUrl }) => html`
    <p>
        Sevenish is run by ${operatorName}, who is responsible for your data. We use it to provide Sevenish and keep it
        safe. We show no adverts and don't sell your data.
    </p>
    !${COLLECTION_HTML} !${VISIBILITY_HTML} !${RETENTION_HTML}
    <h2>Your choices</h2>
    <p>
        In the app you can correct your profile, leave Discover, hide your age, choose your notices and export your
        data. For anything else, or if you can't sign in, <a href="contact">contact us</a>. You can also complain to
        your data protection authority.
    </p>
    <h2>Deleting your account</h2>
    <p>
        Ask in Settings, or <a href="${webAppUrl}/settings/delete-account">in your browser</a>. Your profile is hidden
        at once. After ${ERASURE_DELAY_DAYS} days we erase your account, photo and attachments, and confirm by e-mail.
        Sign in before then if you want to keep it.
    </p>
    <p>
        Your messages stay, as “Deleted user”, unless you ask us to erase their text too. Groups, events, shared
        documents, payment records and results stay without your name. An undecided report keeps its evidence until it
        is decided.
    </p>
`;
