import { ADULT_AGE, MIN_AGE } from '@sevenish/core/accounts/age';
import { html } from 'ghtml';

const RULES_HTML = html`
    <h2>Our rules</h2>
    <p>We don't tolerate abusive members or objectionable content. Don't use Sevenish for:</p>
    <ul>
        <li>anything that sexualises, exploits or endangers a child</li>
        <li>harassment, bullying, threats, violence or hate speech</li>
        <li>sexual content or unwanted advances</li>
        <li>scams, spam or anything else unlawful</li>
        <li>pretending to be someone else, or another age</li>
        <li>collecting or publishing other people's private details</li>
    </ul>
    <h2>Reports and suspension</h2>
    <p>
        A word filter checks public names and descriptions. You can block any member, and report a profile, message,
        group, event or document. A moderator decides each report, and may remove the content or suspend the member or
        business. We tell you why if that happens to you, and you can <a href="contact">appeal</a>. If you are
        suspended, the groups you lead pass to another member and your business is suspended too. You can still sign in
        to export your data or delete your account.
    </p>
`;

export const renderTermsPage = ({ operatorName }) => html`
    <p>
        Sevenish helps you find people nearby who share a hobby, chat with them and meet. It is run by ${operatorName}
        (“we”). By setting up a profile you agree to these terms.
    </p>
    <h2>Who can join</h2>
    <p>
        You must be ${MIN_AGE} or older, and give your real birth date. If you are under ${ADULT_AGE}, ask a parent or
        carer first. Anyone who can read your e-mail can sign in as you, so keep your mailbox secure.
    </p>
    !${RULES_HTML}
    <h2>Meeting in person</h2>
    <p>
        We don't check anyone's identity, age, qualifications or background. Members organise their own groups and
        events, and we don't supervise them. Meet in public, make your own way there, and use “Share this plan” to tell
        someone you trust.
    </p>
    <h2>What you post</h2>
    <p>
        It stays yours. You let us store it and show it to the people you share it with. Only post what you have the
        right to share.
    </p>
    <h2>Businesses and payments</h2>
    <p>
        Only adults can run a business or be charged. When you pay, you are buying from that business, through a payment
        service. The business is responsible for what it sells, for your credit and for refunds. Credit can only be used
        with the business that holds it.
    </p>
    <h2>Leaving</h2>
    <p>
        You can delete your account at any time in Settings. The <a href="privacy">privacy policy</a> says what is
        erased and what stays.
    </p>
    <h2>Our responsibility</h2>
    <p>
        We can't promise that Sevenish is always available, and we aren't responsible for what other members do. Nothing
        here takes away rights that the law gives you.
    </p>
`;
