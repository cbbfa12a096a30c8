import type { DialogService } from '@/src/services/dialogs';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for `Alert.alert`, which does nothing in a browser. */
export const previewDialogs: DialogService = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const form = createElement('form', { method: 'dialog' });
      form.append(
        createElement('button', { textContent: cancelLabel }),
        createElement('button', {
          textContent: confirmLabel,
          value: 'confirm',
          className: isDestructive ? 'destructive' : '',
        }),
      );
      const dialog = createElement('dialog', { className: 'preview-dialog', role: 'alertdialog' });
      dialog.append(
        createElement('h2', { textContent: title }),
        createElement('p', { textContent: message }),
        form,
      );
      // An open form sheet would take this press for one outside it, and close.
      dialog.addEventListener('pointerdown', (event) => event.stopPropagation());
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};
