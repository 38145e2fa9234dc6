function showSystemApp(title, text) {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title });
  dialog.style.cssText = 'font: 15px system-ui; white-space: pre-wrap; overflow-wrap: anywhere';
  const button = Object.assign(document.createElement('button'), {
    textContent: 'Return to Veldam',
    onclick: () => dialog.close(),
  });
  dialog.append(`${title}\n\n${text}\n\n`, button);
  dialog.onclose = () => {
    dialog.remove();
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  };
  document.body.append(dialog);
  dialog.showModal();
}

export const simulatedTelephony = {
  openDialer: async (number) => showSystemApp('Dialer', number),
  composeSms: async (phones, text) =>
    showSystemApp('SMS composer', `To: ${phones.join(', ')}\n${text}`),
};
