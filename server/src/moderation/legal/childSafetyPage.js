import { MIN_AGE } from '@sevenish/core/accounts/age';
import { html } from 'ghtml';

export const renderChildSafetyPage = ({ operatorName, contactEmail }) => html`
    <p>
        Sevenish, run by ${operatorName}, is open to people aged ${MIN_AGE} and over. We forbid child sexual abuse and
        exploitation in every form, including grooming, sextortion, and any sexual content that involves a child.
    </p>
    <p><strong>If a child is in danger now, call your local emergency number first.</strong></p>
    <h2>How under-18s are protected</h2>
    <ul>
        <li>They are hidden from Discover unless they switch it on, and then only other under-18s can find them.</li>
        <li>An adult and an under-18 can't send each other a bond request, so they can't start a private chat.</li>
        <li>An adult stranger can open their profile only if they share a group or an event.</li>
        <li>They can't share a live position, be charged or run a business.</li>
    </ul>
    <h2>What parents and carers should know</h2>
    <p>
        Members give their own birth date. It can't be changed later, but we don't verify it. A group or event can admit
        both adults and under-18s, who then share its chat. Go along to a first meeting.
    </p>
    <h2>How to report</h2>
    <p>
        Choose Report in the menu of any profile, message, group, event or document, then “Child safety”. If the chat
        has gone, open Profile, then Safety, then “Report a past contact”. Without an account, write to our child safety
        contact at <a href="mailto:${contactEmail}">${contactEmail}</a>. Don't attach images.
    </p>
    <h2>What happens next</h2>
    <p>
        Moderators are alerted at once, and child safety reports go to the front of their queue. The report keeps a copy
        of the content, even if it is later edited or deleted. We remove abusive content, suspend those responsible, and
        report child sexual abuse material to the authorities as the law requires.
    </p>
`;
