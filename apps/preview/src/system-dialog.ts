interface SystemDialog {
  title: string;
  message: string;
  buttons: { label: string; isDestructive?: boolean }[];
}

/** Draws what the phone's system would. Resolves to the pressed button's label, or '' when dismissed. */
export function showSystemDialog({ title, message, buttons }: SystemDialog): Promise<string> {
  const form = createElement('form', { method: 'dialog' });
  for (const { label, isDestructive } of buttons) {
    form.append(
      createElement('button', {
        value: label,
        textContent: label,
        className: isDestructive ? 'destructive' : '',
      }),
    );
  }
  const dialog = createElement('dialog', { className: 'system-dialog', ariaLabel: title });
  dialog.append(createElement('h2', { textContent: title }), createMessage(message), form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

/** Web addresses in `message` become links. */
function createMessage(message: string): HTMLElement {
  const paragraph = createElement('p', {});
  for (const part of message.split(/(https?:\/\/\S+)/)) {
    paragraph.append(
      /^https?:/.test(part) ? createElement('a', { href: part, target: '_blank', textContent: part }) : part,
    );
  }
  return paragraph;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}
