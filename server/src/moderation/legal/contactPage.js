import { html } from 'ghtml';

export const renderContactPage = ({ operatorName, operatorAddress, contactEmail, webAppUrl }) => html`
    <p>Sevenish is run by ${operatorName}.</p>
    !${operatorAddress ? html`<p class="quiet">${operatorAddress}</p>` : ''}
    <a class="button" href="mailto:${contactEmail}">${contactEmail}</a>
    <h2>Safety</h2>
    <p>
        Report in the app if you can, as that keeps the evidence. If someone is in danger now, call your local emergency
        number first.
    </p>
    <h2>Appeals</h2>
    <p>
        If we removed your content or suspended you or your business, write from your account's e-mail address and say
        why you think we got it wrong.
    </p>
    <h2>Your data</h2>
    <p>
        Export your data in Settings. You can
        <a href="${webAppUrl}/settings/delete-account">delete your account in a browser</a> too. If you can't sign in,
        write to us.
    </p>
    <h2>Payments</h2>
    <p>For a refund or a question about a charge, ask the business first.</p>
`;
