import type { Mail } from '../../mail/mailer.ts';
import { renderTemplate } from '../../templates/render-template.ts';
import type { PublicSelection } from './public-selection.ts';
import { createSelectionView, type SelectionView } from './selection-view.ts';

export function createSelectionMail(recipient: string, selection: PublicSelection, publicUrl: string): Mail {
  const view = createSelectionView(selection);
  const { fullName, email } = selection.agent;
  const subject = `${view.title} · ${fullName}`;
  return {
    to: recipient,
    replyTo: { name: fullName, address: email },
    subject,
    text: formatPlainText(view, publicUrl),
    html: renderTemplate('features/selections/selection-mail.eta', { ...view, subject, publicUrl }),
  };
}

function formatPlainText(view: SelectionView, publicUrl: string): string {
  const { title, message, messages, pagePath, listings, agent } = view;
  const paragraphs = [
    [title],
    [message || messages.defaultMessage],
    [`${messages.mail.open}:`, publicUrl + pagePath],
    ...listings.map(({ priceText, statusText, summary, address, metroText }, index) => [
      `${index + 1}. ${priceText}${statusText ? ` (${statusText})` : ''}`,
      summary,
      address,
      metroText,
    ]),
    agent ? [agent.fullName, agent.phoneText, agent.email] : [],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
