/** Stands in for the system share sheet. Like that sheet, it resolves when it is cancelled. */
export function showShareDialog(message: string): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'share-dialog',
    ariaLabel: 'Share sheet',
  });
  dialog.append(
    Object.assign(document.createElement('h1'), { textContent: 'A phone would share this text' }),
    Object.assign(document.createElement('p'), { textContent: message }),
    Object.assign(document.createElement('button'), {
      textContent: 'Cancel',
      onclick: () => dialog.close(),
    }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
